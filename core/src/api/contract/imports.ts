import { byIdSchema } from '../common';
import {
  importListQuerySchema,
  importListSchema,
  importRequestSchema,
  importRowsQuerySchema,
  importRowsSchema,
  importSchema,
  importSettingsSchema,
} from '../imports';
import type { Calls } from './types';

export const importCalls = {
  importFile: {
    route: 'post /imports/file',
    summary:
      'Import an activity file, a zip of them, a Strava archive or an export',
    description:
      'Takes multipart/form-data: `file`, and optionally `includeWalks` (true or false) and `name` for the report. Or takes the file as an application/octet-stream body, with those fields in the query.',
    output: byIdSchema,
  },
  importFromStrava: {
    route: 'post /imports',
    summary: 'Import a range of time from Strava',
    input: importRequestSchema,
    output: byIdSchema,
  },
  getImports: {
    route: 'get /imports',
    summary: 'List imports, from the latest',
    input: importListQuerySchema,
    output: importListSchema,
  },
  getImport: {
    route: 'get /imports/:id',
    summary: "Read an import's progress",
    input: byIdSchema,
    output: importSchema,
  },
  getImportRows: {
    route: 'get /imports/:id/rows',
    summary: "Read a page of an import's report",
    input: importRowsQuerySchema,
    output: importRowsSchema,
  },
  cancelImport: {
    route: 'post /imports/:id/cancel',
    summary: 'Cancel an import, keeping what it has fetched',
    input: byIdSchema,
    output: importSchema,
  },
  getImportSettings: {
    route: 'get /import-settings',
    summary: 'Read whether imported walks and hikes count',
    output: importSettingsSchema,
  },
  saveImportSettings: {
    route: 'put /import-settings',
    summary: 'Count imported walks and hikes as runs, or stop counting them',
    input: importSettingsSchema,
    output: importSettingsSchema,
  },
} satisfies Calls;
