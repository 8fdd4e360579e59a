import { settingOf } from '@eqt/core/catalogue/courses';
import { heightAt, type Stretch } from '@eqt/core/trail/along';
import type { Place, Trail } from '@eqt/core/trail/trail';
import { useId, type ReactElement } from 'react';
import { Circle, Defs, G, Path, Rect } from 'react-native-svg';
import { shapeOf } from '../courseProfile/shape';
import { farRange, Haze, starField, Sun } from '../scenery/backdrop';
import { fade } from '../scenery/fade';
import { randomFrom, type Random } from '../scenery/random';
import { hills } from '../scenery/range';
import { mix, SCENERIES, sceneryFor, type Flora } from '../scenery/sceneries';
import { outline, TREES } from './figures';
import { ABOVE_TREES, LANDMARKS, LAYERS, ON_WATER } from './landmarks';
import { paletteOf, type Palette } from './palette';

export const CARD = { width: 300, height: 200 };
const { width, height } = CARD;
const SHORE = 154;
const GROUND = 178;
/** The far range is at its tallest where the course's heights differ by this much. */
const MOUNTAINOUS_M = 1100;
/** Any further, and real hills would be squeezed into spikes. */
const MAX_REACH_M = 45_000;
const PROMINENT_M = 120;
/** The rock that a cairn stands on. */
const KNOLL = outline(
  -110,
  10,
  -78,
  29,
  -62,
  31,
  -48,
  41,
  -30,
  47,
  26,
  47,
  40,
  42,
  52,
  33,
  72,
  30,
  110,
  10,
);

/** About a leg to either side, so that the place stands in the middle unless it is an end. */
function surroundings({ places, lengthM }: Trail, { amount }: Place): Stretch {
  const reach = Math.min(
    MAX_REACH_M,
    lengthM / 2,
    (0.8 * lengthM) / (places.length - 1),
  );
  const from = Math.max(0, Math.min(lengthM - 2 * reach, amount - reach));
  return [from, from + 2 * reach];
}

/** On an athlete's own course, only the heights tell what a place is like. */
function guessLandmark(trail: Trail, place: Place): string {
  const { relief } = trail;
  const high =
    relief &&
    surroundings(trail, place).every(
      end =>
        heightAt(relief, place.amount) - heightAt(relief, end) > PROMINENT_M,
    );
  return high ? 'pass' : 'camp';
}

function grove(
  flora: Flora,
  xs: number[],
  y: number,
  size: number,
  random: Random,
): string {
  return xs
    .map(x =>
      TREES[flora](
        x + 8 * (random() - 0.5),
        y + 4 * random(),
        size * (0.65 + 0.45 * random()),
      ),
    )
    .join('');
}

function clouds(random: Random): string {
  return [0, 1, 2]
    .map(row => {
      const [x, y] = [
        Math.round(100 * row + 50 * random()),
        Math.round(18 + 34 * random()),
      ];
      return `M${x} ${y}h${Math.round(22 + 20 * random())}M${x + 12} ${y - 4}h${Math.round(8 + 8 * random())}`;
    })
    .join('');
}

interface Props {
  trail: Trail;
  place: Place;
  /** In place of the scenery's own colours. */
  palette?: Palette;
}

/** A checkpoint's view, `CARD` in size. The middle ridge is the course's own profile around it. */
export function PlaceView({ trail, place, ...given }: Props): ReactElement {
  const id = useId();
  const { quest, relief } = trail;
  const [landmark = guessLandmark(trail, place), ownScenery = ''] =
    settingOf(quest, place.name)?.split(' ') ?? [];
  const scenery = SCENERIES[ownScenery] ?? sceneryFor(quest.id);
  const colors = given.palette ?? paletteOf(scenery, place.index);
  const random = randomFrom(`${place.name}${place.index}${quest.id}`);
  const wet = ON_WATER.includes(landmark);
  const bare = ABOVE_TREES.includes(landmark);

  const view = surroundings(trail, place);
  const frame = {
    left: 0,
    right: width,
    top: 74,
    low: SHORE - 16,
    base: height,
  };
  const shape = relief && shapeOf(relief, view, frame);
  const rugged = shape
    ? Math.min(1, (shape.highestM - shape.lowestM) / MOUNTAINOUS_M)
    : 0.4;
  const rise = 14 + 82 * Math.sqrt(rugged) * (scenery.jagged ? 1 : 0.62);
  const foot = SHORE - 22;
  const pin = shape && {
    x: Math.max(8, Math.min(width - 8, shape.x(place.amount))),
    y: shape.y(place.amount),
  };
  const side = random() < 0.5 ? -1 : 1;
  const standsAt = width / 2 + (wet ? 0 : side * (bare ? 82 : 30));

  return (
    <G>
      <Defs>
        {fade(`${id}sky`, ...colors.sky)}
        {fade(`${id}mid`, colors.mid, mix(colors.mid, colors.sky[2], 0.22))}
        {fade(`${id}water`, colors.sky[2], colors.sky[1], colors.sky[0])}
      </Defs>
      <Rect width={width} height={SHORE} fill={`url(#${id}sky)`} />
      <Path
        d={colors.night ? starField(width, 100, 46, random) : clouds(random)}
        stroke={colors.sun}
        strokeWidth={colors.night ? 1.2 : 5}
        strokeLinecap="round"
        opacity={colors.night ? 0.8 : 0.3}
      />
      <Sun
        x={width / 2 - side * (55 + 50 * random())}
        y={Math.max(30, foot - rise - 22 * random())}
        radius={colors.night ? 9 : 13}
        color={colors.sun}
      />
      {farRange({
        skyline: { width, foot, rise, base: SHORE },
        jagged: scenery.jagged && rugged > 0.15,
        snowy: scenery.snowy,
        color: colors.far,
        shade: colors.ink,
        snow: colors.snow,
        random,
      })}
      <Haze
        width={width}
        top={foot - rise * 0.45}
        base={SHORE}
        color={colors.sky[2]}
      />
      <Path
        d={
          shape?.area(view) ??
          hills({ width, foot: SHORE - 10, rise: 30, base: height }, random)
        }
        fill={`url(#${id}mid)`}
      />
      {shape && pin && (
        <G stroke={colors.sun} strokeLinejoin="round">
          <Path
            d={shape.line(view)}
            fill="none"
            strokeWidth={1.1}
            opacity={0.8}
          />
          <Circle
            cx={pin.x}
            cy={pin.y}
            r={3.4}
            fill={colors.roof}
            strokeWidth={1.6}
          />
        </G>
      )}
      {wet ? (
        <G>
          <Rect
            y={SHORE}
            width={width}
            height={height - SHORE}
            fill={`url(#${id}water)`}
          />
          <Path
            d={starField(width, 36, 16, random).replaceAll('h.1', 'h16')}
            transform={`translate(0 ${SHORE + 6})`}
            stroke={colors.sun}
            strokeLinecap="round"
            opacity={0.35}
          />
        </G>
      ) : (
        <G fill={colors.near}>
          {!bare && (
            <Path
              d={grove(
                scenery.flora,
                [8, 24, 42, 58, 76, 224, 242, 258, 276, 292],
                GROUND - 10,
                26,
                random,
              )}
            />
          )}
          {bare && <Path d={KNOLL(standsAt, height, 1)} />}
          <Path
            d={hills(
              { width, foot: GROUND - 4, rise: 12, base: height },
              random,
            )}
          />
        </G>
      )}
      {LANDMARKS[landmark]?.(
        standsAt,
        bare ? height - 44 : GROUND,
        random,
      ).flatMap((layers, index) =>
        LAYERS.map(
          layer =>
            layers[layer] && (
              <Path
                key={`${index}${layer}`}
                d={layers[layer]}
                fill={colors[layer]}
              />
            ),
        ),
      )}
      <G fill={colors.ink}>
        {wet ? (
          <Path d={`M${width} 178Q250 180 205 ${height}H${width}Z`} />
        ) : (
          <Path
            d={hills(
              { width, foot: height - 4, rise: 13, base: height },
              random,
            )}
          />
        )}
        {!bare && (
          <Path
            d={grove(
              scenery.flora,
              wet ? [268, 290] : [10, 32, 288],
              height - 9,
              62,
              random,
            )}
          />
        )}
      </G>
    </G>
  );
}
