import type { DocumentPickerAsset } from 'expo-document-picker';

export const readPicked = async ({
  file,
}: DocumentPickerAsset): Promise<Uint8Array> =>
  new Uint8Array(await file!.arrayBuffer());
