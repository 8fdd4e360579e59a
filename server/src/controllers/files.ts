import { byIdSchema } from '@eqt/core/api/common';
import { uploadFieldsSchema } from '@eqt/core/api/uploads';
import { InputValidationError } from 'express-zod-api';
import { signedInEndpoints } from '../express/factories';
import { startUpload } from '../lib/imports/uploads/work';
import { type UploadRow, uploads } from '../lib/db/schema/uploads';
import { createImport } from '../lib/imports/report/lifecycle';
import type { Services } from '../lib/services';
import { deleteFile } from '../lib/imports/uploads/folder';
import { FRESH_HOLD } from '../lib/imports/uploads/hold';
import { type Received, receiveUpload } from '../lib/imports/uploads/receive';

const UPLOADS = { name: 'uploads', points: 1000, seconds: 3600 };

async function register(
  services: Services,
  athleteId: string,
  { id, fileName, fields }: Received,
): Promise<UploadRow> {
  const form = uploadFieldsSchema.safeParse(fields);
  if (!form.success) throw new InputValidationError(form.error);
  const { includeWalks, name = fileName } = form.data;
  let upload: UploadRow | undefined;
  await createImport(
    services,
    { athleteId, kind: 'file' },
    async (tx, importId) => {
      [upload] = await tx
        .insert(uploads)
        .values({
          id,
          importId,
          userId: athleteId,
          name: name.replaceAll('\0', '') || 'Upload',
          includeWalks,
          heldUntil: FRESH_HOLD,
        })
        .returning();
    },
  );
  return upload!;
}

export const importFile = signedInEndpoints.build({
  shortDescription: 'Import a Strava archive or an activity file',
  description:
    'Takes multipart/form-data: `file`, and optionally `includeWalks` (true or false) and `name` for the report.',
  output: byIdSchema,
  handler: async ({ ctx: { services, athlete, request } }) => {
    await services.limits.consume(UPLOADS, athlete.id);
    const received = await receiveUpload(services.settings, request);
    try {
      const upload = await register(services, athlete.id, received);
      startUpload(services, upload);
      return { id: upload.importId };
    } catch (error) {
      await deleteFile(services.settings, received.id);
      throw error;
    }
  },
});
