import type Svg from 'react-native-svg';
import { renderPng, type Pixels } from './render';

export async function sharePicture(
  drawing: Svg,
  name: string,
  size: Pixels,
): Promise<void> {
  Object.assign(document.createElement('a'), {
    href: `data:image/png;base64,${await renderPng(drawing, size)}`,
    download: name,
  }).click();
}
