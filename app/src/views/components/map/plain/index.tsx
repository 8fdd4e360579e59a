import {
  fromPixel,
  panView,
  zoomView,
  type Camera,
  type Viewport,
} from '@eqt/core/geo/camera';
import { nearestCopy, unproject } from '@eqt/core/geo/mercator';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { useUnits } from '~/util/hooks/useProfile';
import { projectContent, viewOfAll } from '../content';
import type { SurfaceProps } from '../types';
import { Controls, controlsBox } from './controls';
import { Ground } from './ground';
import { Lines } from './lines';
import { layOutPins, pinAt, Pins } from './pins';
import { Grid, ScaleBar, scaleBarBox, scaleOf } from './scale';

const TAP_SLOP = 8;

/** A map that needs no tiles: the route on grey, with the coast where the scale allows. */
export function PlainMap({
  lines,
  markers,
  label,
  interactive,
  onPressPoint,
  ...frame
}: SurfaceProps): ReactElement {
  const content = useMemo(
    () => projectContent(lines, markers),
    [lines, markers],
  );
  const [chosen, setChosen] = useState<Camera>();
  const [focus, setFocus] = useState(frame.focus);
  if (focus !== frame.focus) {
    setFocus(frame.focus);
    setChosen(undefined);
  }
  const fitted = viewOfAll(content, { ...frame, interactive });
  const viewFrom = (camera: Camera = fitted): Viewport => ({
    ...camera,
    ...nearestCopy(camera, fitted.x),
    ...frame.size,
  });
  const view = viewFrom(chosen);
  const move = (change: (from: Viewport) => Viewport): void =>
    setChosen(last => change(viewFrom(last)));
  const scale = scaleOf(view, useUnits());
  const reserved = [
    scaleBarBox(view, scale),
    ...(interactive ? [controlsBox(view)] : []),
  ];
  const layout = layOutPins(content, view, reserved);

  const picture = (
    <View
      accessible
      role="img"
      aria-label={label}
      collapsable={false}
      style={StyleSheet.absoluteFill}
    >
      {(content.box || interactive) && (
        <View style={styles.layers}>
          <Svg width={view.width} height={view.height}>
            <Ground {...view} />
            <Grid
              view={view}
              origin={content.markers[0]?.spot ?? fitted}
              pixels={scale.pixels}
            />
            <Lines lines={content.lines} view={view} />
          </Svg>
          <ScaleBar {...scale} />
          <Pins {...layout} />
        </View>
      )}
    </View>
  );
  if (!interactive) return picture;

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(TAP_SLOP)
    .averageTouches(true)
    .onChange(({ changeX: x, changeY: y }) =>
      move(from => panView(from, { x, y })),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX: x, focalY: y }) =>
      move(from => zoomView(from, scaleChange, { x, y })),
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId('map-tap')
    .maxDistance(TAP_SLOP)
    .onStart(pixel => {
      pinAt(layout, pixel)?.onPress?.();
      if (!onPressPoint) return;
      // The ground must not jump from under the finger as the route grows.
      setChosen(view);
      onPressPoint(unproject(fromPixel(view, pixel)));
    });

  return (
    <>
      <GestureDetector
        gesture={Gesture.Race(tap, Gesture.Simultaneous(pan, pinch))}
      >
        {picture}
      </GestureDetector>
      <Controls
        onZoom={factor => move(from => zoomView(from, factor))}
        onFit={() =>
          setChosen(
            focus &&
              viewOfAll(content, { ...frame, interactive, focus: undefined }),
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  layers: { flex: 1, pointerEvents: 'none' },
});
