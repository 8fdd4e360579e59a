import type { Point } from '@eqt/core/api/common';
import { fromPixel, type Viewport } from '@eqt/core/geo/camera';
import { unproject } from '@eqt/core/geo/mercator';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import MapView, {
  Marker,
  Polyline,
  type LatLng,
  type Region,
} from 'react-native-maps';
import { useTheme } from '~/hooks/useTheme';
import { TAP_TARGET } from '~/util/theme';
import { projectContent, viewOfAll } from './content';
import { DASHES, isNamed, LINE_WIDTH, PINS, useMapColors } from './look';
import { LABEL_HEIGHT, Pin, PinLabel } from './pin';
import type { MapMarker, SurfaceProps } from './types';

const STALL_MS = 15_000;
const GLIDE_MS = 300;
const CENTRE = { x: 0.5, y: 0.5 };
// Google's map takes dashes in pixels, and widths in points.
const TILE_DASHES = DASHES.map(length =>
  Platform.OS === 'android' ? length * PixelRatio.get() : length,
);

const toLatLng = ({ lat, lon }: Point): LatLng => ({
  latitude: lat,
  longitude: lon,
});

function regionOf(view: Viewport): Region {
  const north = unproject(fromPixel(view, { x: 0, y: 0 })).lat;
  const south = unproject(fromPixel(view, { x: 0, y: view.height })).lat;
  return {
    latitude: (north + south) / 2,
    longitude: unproject(view).lon,
    latitudeDelta: north - south,
    longitudeDelta: Math.min(359, (360 * view.width) / view.scale),
  };
}

/** Named pins always show their labels: the athlete's above, the others below. The rest open as callouts. */
function TilePin({ point, onPress, ...pin }: MapMarker): ReactElement {
  const { kind, label } = pin;
  const labelled = isNamed(pin) && !!label;
  return (
    <Marker
      coordinate={toLatLng(point)}
      anchor={CENTRE}
      zIndex={PINS[kind].rank}
      title={labelled || onPress ? undefined : label}
      accessibilityLabel={label}
      onPress={onPress}
    >
      <View
        collapsable={false}
        style={[
          onPress && styles.target,
          labelled && (kind === 'position' ? styles.above : styles.below),
        ]}
      >
        {labelled && <PinLabel {...pin} />}
        <Pin kind={kind} />
      </View>
    </Marker>
  );
}

export function TileMap({
  lines,
  markers,
  label,
  interactive = false,
  onPressPoint,
  onStall,
  ...frame
}: SurfaceProps & { onStall: () => void }): ReactElement {
  const { colors, dark } = useTheme();
  const { ahead } = useMapColors();
  const map = useRef<MapView>(null);
  const touched = useRef(false);
  const [ready, setReady] = useState(false);
  // Only Google's map says when its tiles have come.
  const [loaded, setLoaded] = useState(Platform.OS !== 'android');
  const content = useMemo(
    () => projectContent(lines, markers),
    [lines, markers],
  );
  const region = regionOf(viewOfAll(content, { ...frame, interactive }));

  const follow = useEffectEvent(() => {
    if (!touched.current) map.current?.animateToRegion(region, GLIDE_MS);
  });
  useEffect(() => {
    touched.current = false;
  }, [frame.focus]);
  useEffect(() => {
    if (ready) follow();
  }, [
    ready,
    frame.focus,
    region.latitude,
    region.longitude,
    region.longitudeDelta,
  ]);

  const stall = useEffectEvent(onStall);
  useEffect(() => {
    if (loaded) return;
    const timer = setTimeout(() => stall(), STALL_MS);
    return () => clearTimeout(timer);
  }, [loaded]);

  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onMapLoaded={() => setLoaded(true)}
      onTouchStart={() => {
        touched.current = interactive;
      }}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPressPoint?.({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
    >
      {content.lines.map((line, index) => (
        <Polyline
          key={index}
          geodesic
          coordinates={line.points.map(toLatLng)}
          strokeColor={
            line.muted ? ahead : line.latest ? colors.info : colors.brand
          }
          strokeWidth={LINE_WIDTH}
          lineDashPattern={line.dashed ? TILE_DASHES : undefined}
          zIndex={line.muted ? 0 : line.latest ? 2 : 1}
        />
      ))}
      {markers.map((marker, index) => (
        // Google's map draws a pin once, so a new look needs a new pin.
        <TilePin
          key={[index, marker.kind, marker.label, marker.chosen, dark].join()}
          {...marker}
        />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TAP_TARGET,
    minHeight: TAP_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  above: { alignItems: 'center', paddingBottom: LABEL_HEIGHT },
  below: {
    alignItems: 'center',
    flexDirection: 'column-reverse',
    paddingTop: LABEL_HEIGHT,
  },
});
