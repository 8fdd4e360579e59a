import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type Svg from 'react-native-svg';
import { createSharedFile } from '../export/share';
import { renderPng, type Pixels } from './render';

/** Offers a drawing in the share sheet, as a PNG. */
export async function sharePicture(
  drawing: Svg,
  name: string,
  size: Pixels,
): Promise<void> {
  // iOS would not scale the drawing to another size, and renders at the screen's density anyway.
  const png = await renderPng(
    drawing,
    Platform.OS === 'ios' ? undefined : size,
  );
  const file = createSharedFile(name);
  file.write(png, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
}
