/** An activity as Strava's API writes it. Tests may break any field. */
export interface StravaRow {
  id: number;
  start_date?: string | null;
  [field: string]: unknown;
}

const wholeSeconds = (ms: number): string =>
  new Date(ms).toISOString().replace(/\.\d+Z$/, 'Z');

export interface Upload {
  /** The true start, in epoch milliseconds. */
  start: number;
  /** Strava shows a hidden start as one second past midnight, but still filters by the true one. */
  hideStart?: boolean;
  polyline?: string | null;
  id?: number;
  distance?: number | null;
  elapsed_time?: number | null;
  utc_offset?: number;
  [field: string]: unknown;
}

/** A 10 km run, with `upload`'s fields laid over it. */
export function buildRow(
  athleteId: number,
  id: number,
  { start, hideStart, polyline = '', ...fields }: Upload,
): StravaRow {
  const local = wholeSeconds(start + (fields.utc_offset ?? 0) * 1000);
  const hidden = `${local.slice(0, 10)}T00:00:01Z`;
  return {
    resource_state: 2,
    athlete: { id: athleteId, resource_state: 1 },
    id,
    name: 'Morning Run',
    type: 'Run',
    sport_type: 'Run',
    workout_type: null,
    distance: 10_000,
    moving_time: fields.elapsed_time ?? 3600,
    elapsed_time: 3600,
    total_elevation_gain: 85,
    start_date: hideStart ? hidden : wholeSeconds(start),
    start_date_local: hideStart ? hidden : local,
    timezone: '(GMT+00:00) Africa/Abidjan',
    utc_offset: 0,
    map: { id: `a${id}`, summary_polyline: polyline, resource_state: 2 },
    start_latlng: [],
    end_latlng: [],
    trainer: false,
    commute: false,
    manual: false,
    private: false,
    visibility: fields.private ? 'only_me' : 'everyone',
    flagged: false,
    gear_id: null,
    has_heartrate: false,
    ...(fields.manual
      ? { external_id: null }
      : {
          device_name: 'Garmin Forerunner 255',
          upload_id: id + 1_100_000_000,
          upload_id_str: String(id + 1_100_000_000),
          external_id: `garmin_ping_${id}`,
        }),
    ...fields,
  };
}
