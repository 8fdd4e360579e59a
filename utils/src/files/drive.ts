import type { Import } from '@eqt/core/api/imports';
import { type Client, ok, type Reply } from '@eqt/server/testing/client';
import { importWhen } from '../strava/drive';

type Content = string | Uint8Array | Blob;

export function sendFile(
  athlete: Client,
  name: string,
  content: Content,
  fields: Record<string, string> = {},
): Promise<Reply<{ id: string }>> {
  const form = new FormData();
  form.append('file', new Blob([content]), name);
  for (const [field, value] of Object.entries(fields))
    form.append(field, value);
  return athlete.post('/imports/file', form);
}

export const endOfImport = (athlete: Client, id: string): Promise<Import> =>
  importWhen(athlete, id, state => state !== 'running', 100);

export async function importFile(
  ...upload: Parameters<typeof sendFile>
): Promise<Import> {
  const { id } = await ok(sendFile(...upload));
  return endOfImport(upload[0], id);
}
