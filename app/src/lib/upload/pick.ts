import {
  getDocumentAsync,
  type DocumentPickerAsset,
} from 'expo-document-picker';
import { Platform } from 'react-native';

/** Any file may be picked, since phones know no type for FIT, GPX or TCX. */
export async function pickFile(): Promise<DocumentPickerAsset | undefined> {
  const { assets } = await getDocumentAsync({
    // The browser would otherwise read the whole archive into a string.
    base64: false,
    // Android reads the file where it is, and would block the screen to copy it.
    copyToCacheDirectory: Platform.OS === 'ios',
  });
  return assets?.[0];
}
