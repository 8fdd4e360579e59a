import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { FILE_TYPES, type FileType, type Fill } from './fileTypes';

const folder = (): Directory => new Directory(Paths.cache, 'exports');

/** Fills a file and offers it in the share sheet. */
export async function shareFile(
  name: string,
  type: FileType,
  fill: Fill,
): Promise<void> {
  folder().create({ idempotent: true });
  const file = new File(folder(), `${name}.${type}`);
  file.create({ overwrite: true });
  const handle = file.open();
  try {
    await fill(bytes => handle.writeBytes(bytes));
  } finally {
    handle.close();
  }
  await shareAsync(file.uri, FILE_TYPES[type]);
}

/** The share sheet's receiver may read a file late, so they stay until the athlete leaves. */
export function removeSharedFiles(): void {
  if (folder().exists) folder().delete();
}
