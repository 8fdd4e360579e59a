import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const readPicked = ({ uri }: DocumentPickerAsset): Promise<Uint8Array> =>
  new File(uri).bytes();
