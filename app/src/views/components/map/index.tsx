import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSize } from '~/hooks/useSize';
import { useMapColors } from './look';
import { MapSurface } from './surface';
import type { SurfaceProps } from './types';

interface Props extends Partial<Omit<SurfaceProps, 'size'>> {
  label: string;
  /** Without one, the map fills its parent. */
  height?: number;
}

export function RouteMap({
  lines = [],
  markers = [],
  minSpanM = 400,
  height,
  ...rest
}: Props): ReactElement {
  const [size, onLayout] = useSize();
  const { land } = useMapColors();
  return (
    <View
      testID="route-map"
      style={[
        styles.frame,
        height === undefined ? styles.fill : { height },
        { backgroundColor: land },
      ]}
      onLayout={onLayout}
    >
      {size && <MapSurface {...{ lines, markers, minSpanM, size }} {...rest} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch', overflow: 'hidden' },
  fill: { flex: 1 },
});
