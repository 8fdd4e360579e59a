const KM_PER_DEGREE = 111.19493;

/** A place `km` north of the start, and `eastKm` off the line. */
const at = (km, eastKm = 0) =>
  `lat="${(45 + km / KM_PER_DEGREE).toFixed(6)}" lon="${(6 + (eastKm * Math.SQRT2) / KM_PER_DEGREE).toFixed(6)}"`;

/** A point every 50 m through these marks, which may turn back. */
export function points(marks, heightAt = km => 1000 + 50 * km, tag = 'trkpt') {
  const kms = marks.flatMap((km, index) => {
    const from = marks[index - 1] ?? km;
    const count = Math.max(1, Math.round(Math.abs(km - from) * 20));
    return Array.from(
      { length: count },
      (_, step) => from + ((km - from) * (step + 1)) / count,
    );
  });
  return kms
    .map(km => `<${tag} ${at(km)}><ele>${heightAt(km) ?? ''}</ele></${tag}>`)
    .join('\n');
}

export const track = (name, ...args) =>
  `<trk><name>${name}</name><trkseg>${points(...args)}</trkseg></trk>`;

export const waypoint = (name, km, eastKm = 0, more = '') =>
  `<wpt ${at(km, eastKm)}><name>${name}</name>${more}</wpt>`;

export const gpx = (...parts) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1">${parts.join('\n')}</gpx>`;

export const HILL_RACE = gpx(
  waypoint('Summit hut', 20, 0.1, '<desc>Soup & tea</desc>'),
  waypoint('Bridge', 8),
  track('Hill Race', [0, 30], km => 2000 - 50 * Math.abs(km - 20)),
);
