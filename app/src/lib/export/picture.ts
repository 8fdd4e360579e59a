import { SECOND_MS } from '@eqt/core/time';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type Svg from 'react-native-svg';
import { shareFile } from './share';

type Pixels = { width: number; height: number };

const PATIENCE_MS = 15 * SECOND_MS;

/** In base64. The library reports a failure by an empty answer, or by none. */
const renderPng = (drawing: Svg, size?: Pixels): Promise<string> =>
  new Promise((resolve, reject) => {
    const fail = (): void =>
      reject(new Error(t('The picture could not be made. Try again.')));
    const timer = setTimeout(fail, PATIENCE_MS);
    drawing.toDataURL(png => {
      clearTimeout(timer);
      if (png) resolve(png);
      else fail();
    }, size);
  });

/** Offers a drawing in the share sheet as a PNG, or downloads it in the browser. */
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
  await shareFile(name, 'png', async write =>
    write(Uint8Array.from(atob(png), letter => letter.charCodeAt(0))),
  );
}
