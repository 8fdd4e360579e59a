import { toPixel, type Viewport } from '@eqt/core/geo/camera';
import type { Box, Spot } from '@eqt/core/geo/mercator';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TAP_TARGET } from '~/util/theme';
import type { MapContent } from '../content';
import { PINS } from '../look';
import { Pin, PinLabel } from '../pin';
import {
  countInside,
  placeLabels,
  type PlacedLabel,
  type PlacedPin,
} from './labels';

const SAMPLE_STEP = 5;
const MAX_LEG_SAMPLES = 300;

/** Pixels at even steps along the lines, for labels to keep clear of. */
function samplesOf(lines: MapContent['lines'], view: Viewport): Spot[] {
  const samples: Spot[] = [];
  for (const { spots } of lines) {
    let from: Spot | undefined;
    for (const spot of spots) {
      const to = toPixel(view, spot);
      from ??= to;
      const [dx, dy] = [to.x - from.x, to.y - from.y];
      const steps = Math.min(
        MAX_LEG_SAMPLES,
        Math.floor(Math.hypot(dx, dy) / SAMPLE_STEP),
      );
      for (let step = 1; step <= steps; step++) {
        samples.push({
          x: from.x + (dx * step) / steps,
          y: from.y + (dy * step) / steps,
        });
      }
      if (steps) from = to;
    }
  }
  return samples;
}

export interface PinLayout {
  pins: PlacedPin[];
  labels: PlacedLabel[];
}

/** `reserved` is where the map's own furniture stands. */
export function layOutPins(
  content: MapContent,
  view: Viewport,
  reserved: Box[],
): PinLayout {
  const pins = content.markers
    .map(marker => ({ ...marker, pixel: toPixel(view, marker.spot) }))
    .filter(
      ({ pixel: { x, y } }) =>
        x >= 0 && y >= 0 && x <= view.width && y <= view.height,
    )
    .sort((a, b) => PINS[a.kind].rank - PINS[b.kind].rank);
  const labels = pins.some(pin => pin.label)
    ? placeLabels(pins, samplesOf(content.lines, view), reserved, view)
    : [];
  return { pins, labels };
}

/** The pin that a tap means: the one whose label it hits, or else the nearest within a thumb's reach. */
export function pinAt(
  { pins, labels }: PinLayout,
  tap: Spot,
): PlacedPin | undefined {
  const gap = ({ pixel }: PlacedPin): number =>
    Math.hypot(pixel.x - tap.x, pixel.y - tap.y);
  return (
    labels.find(({ pin, box }) => pin.onPress && countInside(box, [tap]))
      ?.pin ??
    pins
      .filter(pin => pin.onPress && gap(pin) <= TAP_TARGET / 2)
      .sort((a, b) => gap(a) - gap(b))[0]
  );
}

export function Pins({ pins, labels }: PinLayout): ReactElement {
  return (
    <>
      {pins.map(({ kind, pixel }, index) => (
        <View
          key={index}
          testID={`map-pin-${kind}`}
          style={{
            position: 'absolute',
            left: pixel.x - PINS[kind].size / 2,
            top: pixel.y - PINS[kind].size / 2,
          }}
        >
          <Pin kind={kind} />
        </View>
      ))}
      {labels.map(({ pin, box, side }, index) => (
        <View
          key={index}
          style={{
            position: 'absolute',
            left: box.left,
            top: box.top,
            width: box.right - box.left,
            alignItems: side
              ? side < 0
                ? 'flex-end'
                : 'flex-start'
              : 'center',
          }}
        >
          <PinLabel {...pin} />
        </View>
      ))}
    </>
  );
}
