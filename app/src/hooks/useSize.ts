import type { Size } from '@eqt/core/geo/camera';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's size once it is laid out, and the `onLayout` to give it. */
export function useSize(): [
  Size | undefined,
  (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<Size>();
  return [
    size,
    ({ nativeEvent: { layout } }) => {
      const { width, height } = layout;
      // A screen that is covered in the browser reports no size.
      if (width > 0 && height > 0)
        setSize(last =>
          last?.width === width && last.height === height
            ? last
            : { width, height },
        );
    },
  ];
}
