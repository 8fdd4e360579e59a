import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { FILE_TYPES, type FileType, type Fill } from './fileTypes';

const folder = (): Directory => new Directory(Paths.cache, 'exports');

/** An empty file for the share sheet, which goes when the athlete leaves. */
function createSharedFile(name: string): File {
  folder().create({ idempotent: true });
  const file = new File(folder(), name);
  file.create({ overwrite: true });
  return file;
}

/** Fills a file and offers it in the share sheet. */
export async function shareFile(
  name: string,
  type: FileType,
  fill: Fill,
): Promise<void> {
  const file = createSharedFile(`${name}.${type}`);
  const handle = file.open();
  await fill(bytes => handle.writeBytes(bytes))
    .finally(() => handle.close())
    .catch((error: unknown) => {
      file.delete();
      throw error;
    });
  await shareAsync(file.uri, FILE_TYPES[type]);
}

/** The share sheet's receiver may read a file late, so they stay until the athlete leaves. */
export function removeSharedFiles(): void {
  const leftovers = [
    folder(),
    // The copy that iOS makes of a picked archive, and where the first release wrote its export.
    new Directory(Paths.cache, 'DocumentPicker'),
    new File(Paths.cache, 'endurance-quest-export.zip'),
  ];
  for (const entry of leftovers) if (entry.exists) entry.delete();
}
