import { challengeTemplates } from '@eqt/core/catalogue/challenges';
import { sceneryOf } from '@eqt/core/catalogue/quests';
import { scaleLinear } from 'd3-scale';
import { randomFrom } from './random';

export type Flora = 'pine' | 'leaf' | 'cypress' | 'scrub';

export interface Scenery {
  /** The sky, from the top down to the horizon. */
  sky: [string, string];
  far: string;
  /** The near ridge, and a medal's ring. */
  ink: string;
  metal: string;
  /** The height of the skyline, and whether it has summits or rolls. */
  relief: number;
  jagged: boolean;
  snowy: boolean;
  flora: Flora;
}

function scenery(
  colors: string,
  relief: number,
  flora: Flora,
  skyline: 'rolling' | 'jagged' | 'snowy' = 'rolling',
): Scenery {
  const [top = '', horizon = '', far = '', ink = '', metal = ''] =
    colors.split(' ');
  const [jagged, snowy] = [skyline !== 'rolling', skyline === 'snowy'];
  return { sky: [top, horizon], far, ink, metal, relief, jagged, snowy, flora };
}

/** Enamel colours. A medal or a card is an object, so it looks the same in light and dark. */
export const SCENERIES: Record<string, Scenery> = {
  alpine: scenery(
    '#1d4e9e #7cc0ee #35629f #14294d #e9b949',
    22,
    'pine',
    'snowy',
  ),
  autumn: scenery('#a5381a #f7a94b #a8431c #431c10 #f0b65a', 10, 'leaf'),
  canyon: scenery(
    '#7c2340 #f58a4b #93332f #3a1420 #eeb04f',
    17,
    'pine',
    'jagged',
  ),
  coast: scenery('#066a86 #6fdcd2 #11808f #073744 #f0cf85', 9, 'leaf'),
  desert: scenery(
    '#c2410c #fcc953 #bd5a17 #52230c #f6cb62',
    12,
    'scrub',
    'jagged',
  ),
  dusk: scenery('#43267a #f08a8a #6d3a82 #23153f #f2b880', 16, 'pine', 'snowy'),
  forest: scenery('#14604a #a4d67c #2c7a4b #0d3024 #e3c05c', 17, 'pine'),
  glacier: scenery(
    '#0f5480 #a3e3f0 #3b84a8 #0d2c42 #c5d6e0',
    25,
    'pine',
    'snowy',
  ),
  moor: scenery('#474477 #c6a5cf #6b5688 #26213d #cfc6dc', 13, 'leaf'),
  night: scenery('#0b1437 #3f5fc0 #24357c #0a102b #e9b949', 8, 'leaf'),
  olive: scenery('#1f5c80 #f6e08c #697b2e #252f14 #e6c766', 14, 'cypress'),
  savanna: scenery('#9c3c26 #ffd06a #a8652a #3a1f12 #efc35a', 11, 'leaf'),
  winter: scenery('#2c3e55 #a9bfd4 #566f8c #182230 #ccd6df', 13, 'pine'),
  sage: scenery('#17506e #ffd9a0 #47787c #12262e #efc35a', 20, 'pine', 'snowy'),
};

/** An earned medal must keep its colours, so sceneries added after these stay out of the draw. */
const DRAWN = Object.values(SCENERIES).slice(0, 13);

export const CREAM = '#fff8ea';

/** Challenges take the sceneries in turn, and an athlete's own quest draws one by its id. */
export function sceneryFor(id: string): Scenery {
  const turn = challengeTemplates.findIndex(template => template.id === id);
  const index = turn < 0 ? Math.floor(randomFrom(id)() * DRAWN.length) : turn;
  return SCENERIES[sceneryOf(id) ?? ''] ?? DRAWN[index % DRAWN.length]!;
}

export const mix = (from: string, to: string, share: number): string =>
  scaleLinear<string>([from, to])(share);
