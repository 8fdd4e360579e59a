import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { expeditionQuest, routeProblem } from '../src/expeditions/plan';
import { fitView, fromPixel, toPixel, zoomView } from '../src/geo/camera';
import { haversineM } from '../src/geo/distance';
import {
  boxAround,
  project,
  projectLine,
  unproject,
} from '../src/geo/mercator';
import { routeLengthM, toPosition } from '../src/geo/route';
import { lineAlong, pointAt } from '../src/trail/along';
import { trailOf } from '../src/trail/trail';

const DEGREE_M = 111_194.93;
const between = (min, max) =>
  fc.integer({ min: min * 1e4, max: max * 1e4 }).map(n => n / 1e4);
const point = fc.record({ lat: between(-80, 80), lon: between(-179.9, 179.9) });
const north = metres => [
  { lat: 0, lon: 0 },
  { lat: metres / DEGREE_M, lon: 0 },
];
const overTheDateLine = [
  { lat: 0, lon: 179.5 },
  { lat: 0, lon: -179.5 },
];

const drawn = points =>
  trailOf({
    target: routeLengthM(points),
    routeGeoJson: { coordinates: points.map(toPosition) },
    checkpoints: [],
  });

describe('a route', () => {
  test('Check 6: the marker sits 5 km along 50 km', () => {
    expect(pointAt(drawn(north(50_000)), 5000).lat * DEGREE_M).toBeCloseTo(
      5000,
      1,
    );
  });

  test('crosses the date line the short way', () => {
    expect(routeLengthM(overTheDateLine)).toBeCloseTo(DEGREE_M, 0);
    expect(pointAt(drawn(overTheDateLine), 0.75 * DEGREE_M).lon).toBeCloseTo(
      -179.75,
    );
  });

  test('follows the great circle, not the parallel', () => {
    const route = [
      { lat: 60, lon: 0 },
      { lat: 60, lon: 90 },
    ];
    expect(pointAt(drawn(route), routeLengthM(route) / 2).lat).toBeCloseTo(
      67.79,
      2,
    );
  });

  test('holds the marker at its ends, and steps over repeated points', () => {
    const [start, end] = north(1000);
    const route = [start, start, end, end];
    expect(haversineM(pointAt(drawn(route), -5), start)).toBeCloseTo(0);
    expect(pointAt(drawn(route), 5000)).toEqual(end);
  });

  test('splits into the distance done and the rest', () => {
    fc.assert(
      fc.property(
        fc.array(point, { minLength: 2, maxLength: 8 }),
        between(0, 1),
        (route, share) => {
          const lengthM = routeLengthM(route);
          const done = lineAlong(drawn(route), [0, share * lengthM]);
          const ahead = lineAlong(drawn(route), [share * lengthM, lengthM]);
          expect(routeLengthM(done)).toBeCloseTo(share * lengthM, 0);
          expect(routeLengthM(ahead)).toBeCloseTo((1 - share) * lengthM, 0);
        },
      ),
    );
  });
});

describe('an expedition', () => {
  const zigzag = count =>
    Array.from({ length: count }, (_, index) => ({
      lat: index % 2 ? 0.01 : 0,
      lon: 0,
    }));

  test.each([
    [zigzag(1), /at least 2 waypoints/],
    [zigzag(201), /at most 200 waypoints/],
    [north(999), /at least 1 km/],
    [
      [
        { lat: 0, lon: 0 },
        { lat: 0, lon: 90 },
        { lat: 0, lon: 180 },
      ],
      /at most 20,000 km/,
    ],
  ])('is refused outside its limits, %#', (waypoints, message) => {
    expect(() =>
      expeditionQuest('id', 'owner', { title: 'T', sport: 'run', waypoints }),
    ).toThrow(message);
  });

  test('states its limits in miles too', () => {
    expect(routeProblem(north(999), 'mi')).toMatch('at least 0.6 mi');
  });

  test('may reach each limit', () => {
    const longest = [
      { lat: 0, lon: 0 },
      { lat: 0, lon: 20_000_000 / DEGREE_M },
    ];
    expect(
      [zigzag(200), north(1000), longest].map(line => routeProblem(line)),
    ).toEqual([null, null, null]);
  });
});

describe('the map projection', () => {
  const size = { width: 390, height: 300 };

  test('gives back the point it was given', () => {
    fc.assert(
      fc.property(point, place => {
        expect(haversineM(unproject(project(place)), place)).toBeLessThan(0.01);
      }),
    );
  });

  test('keeps a line over the date line in one piece', () => {
    const box = boxAround(projectLine(overTheDateLine));
    expect((box.right - box.left) * 360).toBeCloseTo(1);
  });

  test('fits a route inside the margin, and a lone point too', () => {
    fc.assert(
      fc.property(point, between(0, 5), between(0, 5), (from, dLat, dLon) => {
        const spots = projectLine([
          from,
          { lat: from.lat - dLat, lon: from.lon + dLon },
        ]);
        const view = fitView(boxAround(spots), size, 30, 400);
        const drawn = boxAround(spots.map(spot => toPixel(view, spot)));
        expect(
          Math.min(
            drawn.left,
            drawn.top,
            390 - drawn.right,
            300 - drawn.bottom,
          ),
        ).toBeGreaterThan(29.9);
      }),
    );
  });

  test('zooms about the fingers', () => {
    const view = fitView(boxAround(projectLine(north(50_000))), size, 30, 400);
    const fingers = { x: 50, y: 220 };
    const after = toPixel(zoomView(view, 3, fingers), fromPixel(view, fingers));
    expect([after.x, after.y]).toEqual([
      expect.closeTo(50),
      expect.closeTo(220),
    ]);
  });
});
