import codec from '@mapbox/polyline';

/** Each gives the place, in km east and north of home, so many km along. The loops are 10 km. */
const loop = turn => km => {
  const angle = (km / 10) * 2 * Math.PI;
  const radius = 10 / (2 * Math.PI);
  return [
    turn * radius * (1 - Math.cos(angle)),
    turn * radius * Math.sin(angle),
  ];
};
export const A = loop(1);
export const B = loop(-1);
export const ROAD = km => [Math.sin(km / 5), km * 0.99];

/** The stretch of a way between two km marks, backwards if the second is the lower. */
export const along = (way, fromKm, toKm, home = [47, 9]) =>
  codec.encode(
    Array.from({ length: 81 }, (_, n) => {
      const [east, north] = way(fromKm + ((toKm - fromKm) * n) / 80);
      const lon =
        home[1] + east / (111.195 * Math.cos((home[0] * Math.PI) / 180));
      return [home[0] + north / 111.195, ((lon + 540) % 360) - 180];
    }),
  );
