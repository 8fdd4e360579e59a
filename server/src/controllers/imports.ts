import type { importCalls } from '@eqt/core/api/contract/imports';
import { uploadFieldsSchema } from '@eqt/core/api/uploads';
import { InputValidationError } from 'express-zod-api';
import { takeTurn } from '../lib/turns';
import { listImports, readImport, readRows } from '../lib/imports/report/read';
import { readImportSettings } from '../lib/imports/report/settings';
import { startImport } from '../lib/imports/strava/tasks';
import { cancelImport, wakeTasks } from '../lib/imports/tasks/task';
import { deleteFile } from '../lib/imports/uploads/folder';
import { receiveUpload } from '../lib/imports/uploads/receive';
import { startUpload } from '../lib/imports/uploads/start';
import { setWalksSwitch } from '../lib/imports/walks/switch';
import type { Handlers } from './types';

const UPLOADS = { name: 'uploads', points: 1000, seconds: 3600 };

export const importHandlers: Handlers<typeof importCalls> = {
  importFile: async ({ services, athlete, request }) => {
    await services.limits.consume(UPLOADS, athlete.id);
    const received = await receiveUpload(services.settings, request);
    try {
      const form = uploadFieldsSchema.safeParse(received.fields);
      if (!form.success) throw new InputValidationError(form.error);
      const upload = {
        fileId: received.id,
        name: received.fileName,
        ...form.data,
      };
      return { id: await startUpload(services, athlete.id, upload) };
    } catch (error) {
      await deleteFile(services.settings, received.id);
      throw error;
    }
  },

  importFromStrava: async ({ input, services, athlete }) => ({
    id: await startImport(services, athlete.id, input),
  }),

  getImports: ({ input, services, athlete }) =>
    listImports(services.db, athlete.id, input),

  getImport: ({ input, services, athlete }) =>
    readImport(services.db, athlete.id, input.id),

  getImportRows: async ({ input, services, athlete }) => {
    await readImport(services.db, athlete.id, input.id);
    return readRows(services.db, input);
  },

  cancelImport: ({ input: { id }, services, athlete }) =>
    takeTurn(services, athlete.id, async (tx, turn) => {
      await readImport(tx, athlete.id, id);
      await cancelImport(tx, turn, id);
      return readImport(tx, athlete.id, id);
    }),

  getImportSettings: ({ services, athlete }) =>
    readImportSettings(services.db, athlete.id),

  saveImportSettings: async ({ input, services, athlete }) => {
    await takeTurn(services, athlete.id, (tx, turn) =>
      setWalksSwitch(tx, turn, input.includeWalks),
    );
    wakeTasks(services);
    return input;
  },
};
