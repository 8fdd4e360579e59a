import { FILE_TYPES, type FileType, type Fill } from './fileTypes';

let url = '';

export function removeSharedFiles(): void {
  URL.revokeObjectURL(url);
}

export async function shareFile(
  name: string,
  type: FileType,
  fill: Fill,
): Promise<void> {
  const parts: BlobPart[] = [];
  await fill(bytes => parts.push(new Blob([bytes.slice()])));
  removeSharedFiles();
  url = URL.createObjectURL(
    new Blob(parts, { type: FILE_TYPES[type].mimeType }),
  );
  Object.assign(document.createElement('a'), {
    href: url,
    download: `${name}.${type}`,
  }).click();
}
