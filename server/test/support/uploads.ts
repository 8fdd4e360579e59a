import { setTimeout as sleep } from 'node:timers/promises';
import type { Import } from '@eqt/core/api/imports';
import { type Client, ok, type Reply } from './client';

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

export async function endOfImport(
  athlete: Client,
  id: string,
): Promise<Import> {
  for (;;) {
    const report = await ok(athlete.get<Import>(`/imports/${id}`));
    if (report.state === 'done' || report.state === 'failed') return report;
    await sleep(100);
  }
}

export async function importFile(
  ...upload: Parameters<typeof sendFile>
): Promise<Import> {
  const { id } = await ok(sendFile(...upload));
  return endOfImport(upload[0], id);
}
