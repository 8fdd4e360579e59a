import { SECOND_MS } from '@eqt/core/time';
import { formatDuration } from '@eqt/core/units/format';
import { t } from 'i18next';
import type { Sql } from '../db/database';
import { loadLog, type LogEntry } from './log';
import { loadFinishedRecording, type RecordedPause } from './recording';

const pauseEntries = ({ from, to, forced }: RecordedPause): LogEntry[] => [
  { t: from, event: forced ? 'paused, since the app had ended' : 'paused' },
  ...(to === null ? [] : [{ t: to, event: 'resumed' }]),
];

function toLine({ t, event, detail }: LogEntry, startedAt: number): string {
  const facts = Object.entries(detail ?? {}).map(pair => pair.join('='));
  const time = formatDuration((t - startedAt) / SECOND_MS).padStart(8);
  return [time, event, facts.join(' ')].join('  ').trimEnd();
}

/** A finished recording's log, for developers, and so in English. It holds no position, date or name. */
export async function logText(
  sql: Sql,
  accountId: string,
  id: string,
): Promise<string> {
  const recording = await loadFinishedRecording(sql, accountId, id);
  if (!recording)
    throw new Error(t('Only the phone that recorded an activity has its log.'));
  const { key, sport, startedAt, pauses } = recording;
  const entries = [
    ...(await loadLog(sql, key)),
    ...pauses.flatMap(pauseEntries),
  ];
  return [
    `Endurance Quest Tracker: the log of a ${sport}. Times are from Start.`,
    ...entries.sort((a, b) => a.t - b.t).map(entry => toLine(entry, startedAt)),
    '',
  ].join('\n');
}
