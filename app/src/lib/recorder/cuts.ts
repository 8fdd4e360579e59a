import {
  keptFigures,
  keptPieces,
  type KeptFigures,
  type Mark,
} from '@eqt/core/track/cut';
import type { Stretch } from '@eqt/core/track/fastStretches';
import { mergeSpans, type Span } from '@eqt/core/track/spans';
import type { Outline } from '@eqt/core/track/track';
import { t } from 'i18next';
import { getActivity } from '../data/activities';
import type { Sql } from '../db/database';
import { saveFigures, spanOf, spanOfStretch } from './figures';
import { marksOf } from './legs';
import { outlineOf } from './outline';
import { FOREVER, loadFinishedRecording, type Recording } from './recording';
import { followSport } from './sport';

/** One end of a cut. One that the athlete placed has no time yet: it is when that distance was reached. */
export interface Edge {
  atM: number;
  t?: number;
}

export interface Cut {
  from: Edge;
  to: Edge;
}

export interface Cuttable {
  outline: Outline;
  /** Evenly spaced, for the chart of speed. */
  marks: Mark[];
  cuts: Cut[];
}

const CHART_PARTS = 120;

export function cutOf(stretch: Stretch, whole: Stretch): Cut {
  const [from, to] = spanOfStretch(stretch, whole);
  return {
    from: { atM: stretch.fromM, t: from },
    to: { atM: stretch.toM, t: to },
  };
}

async function timed(
  sql: Sql,
  recording: Recording,
  cuts: Cut[],
): Promise<Span[]> {
  const edges = cuts.flatMap(({ from, to }) => [from.atM, to.atM]);
  const [end, ...marks] = await marksOf(sql, recording.key).atDistances([
    FOREVER,
    ...edges,
  ]);
  return cuts.map(({ from, to }, i) => [
    from.t ?? (from.atM > 0 ? marks[2 * i]!.t : recording.startedAt),
    to.t ?? (to.atM < end!.distanceM - 1 ? marks[2 * i + 1]!.t : FOREVER),
  ]);
}

/** Null when this phone lacks the points. Inside a transaction, since an old recording is measured again. */
export async function openForCutting(
  sql: Sql,
  accountId: string,
  id: string,
): Promise<Cuttable | null> {
  const recording = await followSport(sql, accountId, id);
  if (!recording) return null;
  const outline = await outlineOf(sql, recording);
  const { atTimes, atDistances } = marksOf(sql, recording.key);
  const ends = await atTimes(recording.cuts.flat());
  const edge = (i: number): Edge => ({
    atM: ends[i]!.distanceM,
    t: ends[i]!.t,
  });
  return {
    outline,
    marks: await atDistances(
      Array.from(
        { length: CHART_PARTS + 1 },
        (_, i) => (outline.whole.toM * i) / CHART_PARTS,
      ),
    ),
    cuts: recording.cuts.map((_, i) => ({
      from: edge(2 * i),
      to: edge(2 * i + 1),
    })),
  };
}

const lackingPoints = (): Error =>
  new Error(t('Only the phone that recorded an activity can cut it.'));

export interface Preview extends KeptFigures {
  /** The times of each cut. */
  spans: Span[];
}

/** The figures that `saveCuts` would save. */
export async function previewCuts(
  sql: Sql,
  accountId: string,
  id: string,
  cuts: Cut[],
): Promise<Preview> {
  const recording = await loadFinishedRecording(sql, accountId, id);
  if (!recording) throw lackingPoints();
  const spans = await timed(sql, recording, cuts);
  const pieces = await keptPieces(
    marksOf(sql, recording.key),
    spanOf(recording),
    spans,
  );
  return { ...keptFigures(pieces), spans };
}

/** Replaces the recording's cuts. Its points stay, so leaving a cut out undoes it. */
export async function saveCuts(
  sql: Sql,
  accountId: string,
  id: string,
  cuts: Cut[],
): Promise<void> {
  const before = await followSport(sql, accountId, id);
  const activity = await getActivity(sql, accountId, id);
  if (!before || !activity) throw lackingPoints();
  const outline = await outlineOf(sql, before);
  const { spans, distanceM } = await previewCuts(sql, accountId, id, cuts);
  if (cuts.length && distanceM < 1)
    throw new Error(t('Nothing would be left. Delete the activity instead.'));
  const after = { ...before, cuts: mergeSpans(spans) };
  await saveFigures(sql, activity, { before, after }, outline);
}

/** Null when this phone lacks the points. `tooFastFrom` is where an impossible pace begins that no cut touches. */
export async function recordedHere(
  sql: Sql,
  accountId: string,
  id: string,
): Promise<Pick<Recording, 'sport' | 'tooFastFrom' | 'cuts'> | null> {
  return (await loadFinishedRecording(sql, accountId, id)) ?? null;
}
