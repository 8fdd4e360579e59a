let url = '';

export function removeZip(_name: string): void {
  URL.revokeObjectURL(url);
}

export async function shareZip(
  name: string,
  fill: (write: (bytes: Uint8Array) => void) => Promise<void>,
): Promise<void> {
  const parts: BlobPart[] = [];
  await fill(bytes => parts.push(bytes.slice()));
  removeZip(name);
  url = URL.createObjectURL(new Blob(parts, { type: 'application/zip' }));
  Object.assign(document.createElement('a'), {
    href: url,
    download: name,
  }).click();
}
