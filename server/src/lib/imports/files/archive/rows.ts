import { METRES_PER } from '@eqt/core/units/measures';
import { quoted, Unreadable } from '../problems';
import type { CsvRow } from './csv';
import { type DateReader, dateReader } from './dates';
import { numberReader } from './numbers';

export interface RowTotals {
  elapsedSec: number | null;
  movingSec: number | null;
  distanceM: number | null;
  elevGainM: number | null;
}

export interface RowReader {
  starts: DateReader;
  totals(row: CsvRow): RowTotals;
}

const TOO_FAST_KM_PER_SEC = 0.3;

export function stravaIdOf({ id }: CsvRow): string {
  const digits = /^0*([1-9]\d{0,17})(?:[.,]0+)?$/.exec(
    /^\d{1,3}([\s.,']\d{3})+$/.test(id) ? id.replace(/\D/g, '') : id,
  )?.[1];
  if (digits) return digits;
  throw new Unreadable(
    /\de\+?\d/i.test(id)
      ? `A spreadsheet has rounded its id to ${quoted(id)}. Import the archive as Strava sent it.`
      : `Its id, ${quoted(id)}, is not a whole number.`,
  );
}

/** Reads cells in the light of their whole column, which shows how it writes dates and decimals. */
export function rowReader(rows: CsvRow[]): RowReader {
  const exact = numberReader(
    rows.flatMap(row => [row.elapsed, row.moving, row.metres, row.gain]),
  );
  const shown = numberReader(rows.map(row => row.shownKm));

  function distanceM(row: CsvRow, elapsedSec: number | null): number | null {
    const { metres, shownKm } = row;
    const stated = exact(metres, 'distance');
    if (stated === null) {
      const km = shown(shownKm, 'distance');
      if (km === null) return null;
      if (elapsedSec && km / elapsedSec > TOO_FAST_KM_PER_SEC)
        throw new Unreadable(
          `Its distance, ${quoted(shownKm)}, is too far for its time. This column must be in km.`,
        );
      return Math.round(km * METRES_PER.km);
    }
    // About 1,000 in an untouched file. A spreadsheet may have read 9440.125 as 9,440,125, or swapped the two.
    const ratio = stated / Number(shownKm.replace(',', '.'));
    if (
      Number.isFinite(ratio) &&
      ratio > 0 &&
      (ratio > 500_000 || ratio < 0.01)
    )
      throw new Unreadable(
        `Its distances disagree: ${quoted(shownKm)} km and ${quoted(metres)} m. A spreadsheet may have changed them; import the archive as Strava sent it.`,
      );
    return stated;
  }

  return {
    starts: dateReader(rows.map(row => row.date)),
    totals(row) {
      const elapsedSec = exact(row.elapsed || row.shownElapsed, 'elapsed time');
      return {
        elapsedSec,
        movingSec: exact(row.moving, 'moving time'),
        distanceM: distanceM(row, elapsedSec),
        elevGainM: exact(row.gain, 'climb'),
      };
    },
  };
}
