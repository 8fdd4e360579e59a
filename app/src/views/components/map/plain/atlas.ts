import {
  boxAround,
  nearestCopy,
  project,
  type Box,
  type Spot,
} from '@eqt/core/geo/mercator';
import { feature, mesh } from 'topojson-client';
import type {
  GeometryCollection,
  MultiPolygon,
  Topology,
} from 'topojson-specification';
import type { Edition } from './edition';
import { EDITIONS } from './editions';
import { flatten, type Flat } from './path';

type World = Topology<{
  land: Omit<GeometryCollection, 'geometries'> & { geometries: MultiPolygon[] };
  countries: GeometryCollection;
}>;

export interface Outline {
  flat: Flat;
  box: Box;
}

export interface Atlas {
  shores: Outline[];
  borders: Outline[];
}

/** Closer in than the finest edition, a run along the beach would be drawn in the sea, so there is no coast at all. */
export const editionFor = (metresPerPixel: number): Edition | undefined =>
  EDITIONS.find(({ fromM }) => metresPerPixel >= fromM);

function outlineOf(positions: number[][]): Outline {
  const spots: Spot[] = [];
  for (const [lon = 0, lat = 0] of positions) {
    const spot = project({ lat, lon });
    spots.push(nearestCopy(spot, spots[spots.length - 1]?.x ?? spot.x));
  }
  const [first, last] = [spots[0], spots[spots.length - 1]];
  // Antarctica's shore goes once round the world, and is closed past the map's lower edge.
  if (first && last && Math.abs(last.x - first.x) > 0.5) {
    spots.push({ x: last.x, y: 1.1 }, { x: first.x, y: 1.1 }, first);
  }
  return { flat: flatten(spots), box: boxAround(spots) };
}

function atlasOf(world: World): Atlas {
  const { land, countries } = world.objects;
  return {
    shores: land.geometries
      .flatMap(shape => feature(world, shape).geometry.coordinates.flat())
      .map(outlineOf),
    borders: mesh(world, countries, (a, b) => a !== b).coordinates.map(
      outlineOf,
    ),
  };
}

const loaded = new Map<Edition, Atlas>();

export async function loadAtlas(edition: Edition): Promise<Atlas> {
  const { default: world } = await edition.read();
  const atlas = loaded.get(edition) ?? atlasOf(world as World);
  loaded.set(edition, atlas);
  return atlas;
}
