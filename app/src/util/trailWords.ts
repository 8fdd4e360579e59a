import type { Units } from '@eqt/core/api/common';
import type { Enrollment } from '@eqt/core/api/quests';
import { formatLeft } from '@eqt/core/quests/format';
import { climbAlong, heightAt, legAt } from '@eqt/core/trail/along';
import type { Place, Trail } from '@eqt/core/trail/trail';
import { formatHeight } from '@eqt/core/units/format';
import { METRES_PER_FOOT } from '@eqt/core/units/measures';
import { t } from 'i18next';

/** A course's heights are no finer than this. */
const STEP_M = 10;
/** A leg is told by its descent only where that is this many times its climb. */
const DOWNHILL = 3;

/** A climb along a course, to the nearest ten metres or feet. */
export function climbText(metres: number, units: Units): string {
  const step = units === 'km' ? STEP_M : STEP_M * METRES_PER_FOOT;
  return formatHeight(Math.round(metres / step) * step, units);
}

function heightText(
  trail: Trail,
  progress: number,
  units: Units,
): string | null {
  if (!trail.relief) return null;
  const heightM = heightAt(trail.relief, progress);
  const height = climbText(Math.abs(heightM), units);
  if (Math.abs(heightM) < STEP_M) return t('At sea level');
  if (heightM < 0) return t('{{height}} below sea level', { height });
  return trail.relief.climbedM
    ? t('{{height}} up', { height })
    : t('About {{height}} up', { height });
}

/** "1,940 m up, 3.1 km and 540 m of climbing to Croix du Bonhomme", or null at the finish. */
export function whereText(
  trail: Trail,
  enrollment: Enrollment,
  units: Units,
): string | null {
  const { progress } = enrollment;
  if (progress >= trail.lengthM) return null;
  const next = legAt(trail, progress)?.to;
  const mark = next?.amount ?? trail.lengthM;
  const words = {
    amount: formatLeft(enrollment, mark, units),
    place: next?.name ?? t('the finish'),
  };
  const { upM = 0, downM = 0 } = climbAlong(trail, [progress, mark]) ?? {};
  const downhill = downM > DOWNHILL * upM;
  const metres = downhill ? downM : upM;
  const height = climbText(metres, units);
  const way =
    metres < 2 * STEP_M
      ? t('{{amount}} to {{place}}', words)
      : !downhill
        ? t('{{amount}} and {{height}} of climbing to {{place}}', {
            ...words,
            height,
          })
        : t('{{amount}} and {{height}} of descent to {{place}}', {
            ...words,
            height,
          });
  const here = heightText(trail, progress, units);
  return here ? `${here}, ${way}` : way;
}

/** Marked as rough where the course has no real heights. */
export function placeHeightText(
  { relief }: Trail,
  { heightM }: Place,
  units: Units,
): string | null {
  if (heightM === undefined) return null;
  return relief?.climbedM
    ? formatHeight(heightM, units)
    : t('about {{height}}', { height: climbText(heightM, units) });
}

/** "Start", "Checkpoint 4 of 14" or "Finish". */
export const placeRankText = ({ places }: Trail, { index }: Place): string =>
  index === 0
    ? t('Start')
    : index === places.length - 1
      ? t('Finish')
      : t('Checkpoint {{index}} of {{total}}', {
          index,
          total: places.length - 2,
        });

export const fromHistoryNote = (): string =>
  t('Earned from your history, before you joined.');
