import type { importCalls } from '@eqt/core/api/contract/imports';
import { uploadFieldsSchema } from '@eqt/core/api/uploads';
import { InputValidationError } from 'express-zod-api';
import { type UploadRow, uploads } from '../lib/db/schema/uploads';
import { takeTurn } from '../lib/db/withAthlete';
import { createImport, endImport } from '../lib/imports/report/lifecycle';
import {
  latestImports,
  readImport,
  readRows,
} from '../lib/imports/report/read';
import { startImport } from '../lib/imports/strava/tasks';
import { deleteFile } from '../lib/imports/uploads/folder';
import { FRESH_HOLD } from '../lib/imports/uploads/hold';
import { type Received, receiveUpload } from '../lib/imports/uploads/receive';
import { startUpload } from '../lib/imports/uploads/work';
import type { Services } from '../lib/services';
import type { Handlers } from './types';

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

export const importHandlers: Handlers<typeof importCalls> = {
  importFile: async ({ services, athlete, request }) => {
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

  importFromStrava: async ({ input, services, athlete }) => ({
    id: await startImport(services, athlete.id, input),
  }),

  getImports: async ({ services, athlete }) => ({
    imports: await latestImports(services.db, athlete.id),
  }),

  getImport: ({ input, services, athlete }) =>
    readImport(services.db, athlete.id, input.id),

  getImportRows: async ({ input, services, athlete }) => {
    await readImport(services.db, athlete.id, input.id);
    return readRows(services.db, input);
  },

  cancelImport: ({ input: { id }, services, athlete }) =>
    takeTurn(services, athlete.id, async (tx, turn) => {
      await readImport(tx, athlete.id, id);
      await endImport(tx, turn, id, { cancelled: true });
      return readImport(tx, athlete.id, id);
    }),
};
