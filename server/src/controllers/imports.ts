import { byIdSchema } from '@eqt/core/api/common';
import {
  importListSchema,
  importRequestSchema,
  importRowsQuerySchema,
  importRowsSchema,
  importSchema,
} from '@eqt/core/api/imports';
import { signedInEndpoints } from '../express/factories';
import { takeTurn } from '../lib/db/withAthlete';
import { endImport } from '../lib/imports/report/lifecycle';
import {
  latestImports,
  readImport,
  readRows,
} from '../lib/imports/report/read';
import { startImport } from '../lib/imports/strava/tasks';

export const postImport = signedInEndpoints.build({
  shortDescription: 'Import a range of time from Strava',
  input: importRequestSchema,
  output: byIdSchema,
  handler: async ({ input, ctx: { services, athlete } }) => ({
    id: await startImport(services, athlete.id, input),
  }),
});

export const getImports = signedInEndpoints.build({
  shortDescription: 'List the latest imports',
  output: importListSchema,
  handler: async ({ ctx: { services, athlete } }) => ({
    imports: await latestImports(services.db, athlete.id),
  }),
});

export const getImport = signedInEndpoints.build({
  shortDescription: "Read an import's progress",
  input: byIdSchema,
  output: importSchema,
  handler: ({ input, ctx: { services, athlete } }) =>
    readImport(services.db, athlete.id, input.id),
});

export const getImportRows = signedInEndpoints.build({
  shortDescription: "Read a page of an import's report",
  input: importRowsQuerySchema,
  output: importRowsSchema,
  handler: async ({ input, ctx: { services, athlete } }) => {
    await readImport(services.db, athlete.id, input.id);
    return readRows(services.db, input);
  },
});

export const postCancel = signedInEndpoints.build({
  shortDescription: 'Cancel an import, keeping what it has fetched',
  input: byIdSchema,
  output: importSchema,
  handler: ({ input: { id }, ctx: { services, athlete } }) =>
    takeTurn(services, athlete.id, async (tx, turn) => {
      await readImport(tx, athlete.id, id);
      await endImport(tx, turn, id, { cancelled: true });
      return readImport(tx, athlete.id, id);
    }),
});
