// Each part of a source folder may import only the parts that come before it. ESLint holds the order.
import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';

const ORDER = {
  'core/src': `time text api geo refusal friends units catalogue track edits duplicates challenges
    xml goals rulesVersion strava export activities strength quests trail expeditions changes
    notifications`,
  'server/src': 'lib jobs middleware controllers express commands index',
  'server/src/lib': `settings secrets paths pacing logger locks db rateLimits live jobs clock services turns
    laterSettings notifications friends changes imports installation sync accounts places backup`,
  'app/src': `lib/i18n lib/network util lib/systemClock lib/clock lib/routes lib/location lib/device
    lib/db store lib/query lib/history lib/credentials lib/data lib/friends lib/api lib/upload
    lib/quests lib/corrections lib/twins lib/sync hooks lib/strava lib/recorder lib/export
    lib/session lib/challenges lib/notifications lib/questions lib/activities lib/cues
    lib/locationTask views/components views/scenes lib/nav root`,
};

/** Every file or folder under `root`, by the name of its part. */
function partsOf(root, names, under = '') {
  return readdirSync(join(root, under)).flatMap(entry => {
    const name = under + parse(entry).name.replace(/\.web$/, '');
    if (names.includes(name)) return { name, path: join(root, under, entry) };
    if (names.some(other => other.startsWith(`${name}/`)))
      return partsOf(root, names, `${name}/`);
    throw new Error(`Give ${root}/${name} a place in scripts/folderOrder.mjs.`);
  });
}

export const folderZones = Object.entries(ORDER).flatMap(([folder, order]) => {
  const names = order.split(/\s+/);
  const parts = partsOf(join(import.meta.dirname, '..', folder), names);
  const placeOf = ({ name }) => names.indexOf(name);
  return parts
    .map(part => ({
      target: part.path,
      from: parts
        .filter(other => placeOf(other) > placeOf(part))
        .map(({ path }) => path),
      message: `It comes after ${part.name} in scripts/folderOrder.mjs.`,
    }))
    .filter(({ from }) => from.length > 0);
});
