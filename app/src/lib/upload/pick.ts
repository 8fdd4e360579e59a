import {
  getDocumentAsync,
  type DocumentPickerAsset,
} from 'expo-document-picker';
import { keepPicked } from './copies';

/** Any file may be picked, since phones know no type for FIT, GPX or TCX. Release each with `releaseFile`. */
export async function pickFiles(
  multiple = true,
): Promise<DocumentPickerAsset[]> {
  const { assets } = await getDocumentAsync({
    multiple,
    // The browser would otherwise read the whole archive into a string.
    base64: false,
    // Android reads the file where it is, and the picker of iOS has made a copy already.
    copyToCacheDirectory: false,
  });
  return Promise.all((assets ?? []).map(keepPicked));
}

export const pickFile = async (): Promise<DocumentPickerAsset | undefined> =>
  (await pickFiles(false))[0];
