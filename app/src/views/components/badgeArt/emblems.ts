const ring = (x: number, y: number, radius: number): string =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

const head = (x: number, y: number): string =>
  ring(x, y, 2.2) + ring(x, y, 0.6);

const barbell = (y: number): string =>
  `M-23 ${y}H23M-16 ${y - 6}v12M-19.5 ${y - 4}v8M16 ${y - 6}v12M19.5 ${y - 4}v8`;

/** Line drawings for badges with no route, by exercise, sport or kind of challenge. */
export const EMBLEMS: Record<string, string> = {
  run: `${head(7, -24)}M4-16L-2-3L7 3L4 14M-2-3L-7 6L-17 7M4-16L-6-16L-11-10M4-16L9-9L16-11`,
  ride: `${head(9, -22)}${ring(-14, 5, 8.5)}${ring(14, 5, 8.5)}M3-17L-7-9L1-3L0 7M3-17L8-9H14`,
  strength: `${barbell(-23)}${head(0, -15)}M-10-23L-8-12L0-8L8-12L10-23M0-8V2L-7 7V15M0 2L7 7V15`,
  'pull-up': `${head(0, -28)}M-19 18V-21H19V18M-8-21L-11-11L0-16L11-11L8-21M0-16V-2L-3 6L2 12M0-2L4 5L9 9`,
  'push-up': `${head(20, -14)}M-23 6L13-9V7H17M-26 12H26`,
  squat: `${head(4, -22)}M1-14L-9 0L5 2L0 15H6M1-14H18`,
  dip: `${head(0, -25)}M-8-5L-11-16L0-17L11-16L8-5M0-17V0L-2 12M0 0L2 12M-21-4H-7M21-4H7M-17-4V15M17-4V15`,
  deadlift: `${barbell(3)}${head(0, -23)}M-9 3L-7-15H7L9 3M0-15V-4L-4 4V15M0-4L4 4V15`,
  loop: `M13-16A17 17 0 1 0 17-3M14-25V-15H4`,
  clock: `${ring(0, -3, 17)}M0-13V-3L7 2M-5-27H5M0-27V-21`,
  expedition: `M-20 14L-4-12L5 2L10-5L21 14ZM-4-12V-28L8-24L-4-20`,
};
