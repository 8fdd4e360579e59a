import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Fills a zip file and offers it in the share sheet. */
export async function shareZip(
  name: string,
  fill: (write: (bytes: Uint8Array) => void) => Promise<void>,
): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  const handle = file.open();
  try {
    await fill(bytes => handle.writeBytes(bytes));
  } finally {
    handle.close();
  }
  await shareAsync(file.uri, {
    mimeType: 'application/zip',
    UTI: 'public.zip-archive',
  });
}

/** The share sheet's receiver may read the file late, so it stays until the athlete leaves. */
export function removeZip(name: string): void {
  const file = new File(Paths.cache, name);
  if (file.exists) file.delete();
}
