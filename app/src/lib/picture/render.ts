import { SECOND_MS } from '@eqt/core/time';
import { t } from 'i18next';
import type Svg from 'react-native-svg';

export type Pixels = { width: number; height: number };

const PATIENCE_MS = 15 * SECOND_MS;

/** In base64. The library reports a failure by an empty answer, or by none. */
export const renderPng = (drawing: Svg, size?: Pixels): Promise<string> =>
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
