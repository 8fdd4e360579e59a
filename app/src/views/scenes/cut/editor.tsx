import type { DistanceSport } from '@eqt/core/api/common';
import { formatDistance, formatRate } from '@eqt/core/units/format';
import { SECOND_MS } from '@eqt/core/time';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/util/hooks/useAction';
import { unguarded, useLeaveGuard } from '~/hooks/useLeaveGuard';
import { useUnits } from '~/util/hooks/useProfile';
import { commit } from '~/lib/data/commit';
import { localQuery, skipToken } from '~/lib/query';
import {
  cutOf,
  previewCuts,
  saveCuts,
  type Cut,
  type Cuttable,
} from '~/lib/recorder/cuts';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Inline } from '~/views/components/layout';
import { Notice } from '~/views/components/notice';
import { Screen } from '~/views/components/screen';
import { AppText } from '~/views/components/text';
import { Chart } from './chart';
import { CutCard } from './cutCard';
import { CutMap } from './cutMap';
import {
  draggedTo,
  newCut,
  untouched,
  withCut,
  withEndAt,
  type Draft,
  type Place,
} from './draft';
import { Kept } from './kept';

const usePreview = localQuery(['activity'], previewCuts);

interface Props {
  id: string;
  sport: DistanceSport;
  recording: Cuttable;
  /** Begins with the impossible stretches cut. */
  cutsTooFast: boolean;
}

export function Editor({
  id,
  sport,
  recording,
  cutsTooFast,
}: Props): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const navigation = useNavigation();
  const { outline, marks } = recording;
  const { whole, fast } = outline;
  const [{ cuts, held }, setDraft] = useState<Draft>(() => ({
    cuts: untouched(cutsTooFast ? fast.impossible : [], recording.cuts)
      .map(stretch => cutOf(stretch, whole))
      .reduce(withCut, recording.cuts),
  }));
  const preview = usePreview(
    ...(held ? ([skipToken] as const) : ([id, cuts] as const)),
  );
  const isChanged = JSON.stringify(cuts) !== JSON.stringify(recording.cuts);
  useLeaveGuard(isChanged);
  const save = useAction(async () => {
    await commit(saveCuts, id, cuts);
    navigation.dispatch(unguarded(StackActions.pop()));
  });

  const change = (work: (before: Cut[]) => Cut[]): void =>
    setDraft(before => ({ cuts: work(before.cuts) }));
  const add = (cut: Cut | undefined): void =>
    cut && change(before => withCut(before, cut));
  const [suspect] = untouched(fast.doubtful, cuts);
  const places: [Place, string, string][] = [
    ['start', t('Start'), t('Cut the start')],
    ['middle', t('Middle'), t('Cut in the middle')],
    ['end', t('End'), t('Cut the end')],
  ];

  return (
    <Screen
      quiet
      footer={
        <>
          <Kept {...{ sport }} figures={preview.data} wholeM={whole.toM} />
          <Notice tone="error" message={save.error ?? preview.error} />
          <Button
            label={t('Save')}
            disabled={!isChanged}
            busy={save.busy}
            onPress={() => save.run()}
          />
        </>
      }
    >
      <Card flush>
        <CutMap {...{ outline, cuts }} />
        <Chart
          {...{ marks, cuts }}
          heights={outline.heights}
          onDrag={atM => setDraft(draft => draggedTo(draft, whole.toM, atM))}
          onRelease={() => change(before => before)}
        />
      </Card>
      <Inline>
        {places.map(([place, label, name]) => {
          const cut = newCut(cuts, whole.toM, place);
          return (
            <Button
              key={place}
              grow
              small
              kind="secondary"
              icon="cut-outline"
              label={label}
              aria-label={name}
              disabled={!cut}
              onPress={() => add(cut)}
            />
          );
        })}
      </Inline>
      {cuts.map((cut, index) => (
        <CutCard
          key={index}
          {...{ cut, whole }}
          number={index + 1}
          times={preview.data?.spans[index]}
          onMove={(end, atM) =>
            change(before => withEndAt(before, whole.toM, index, end, atM))
          }
          onUndo={() => change(before => before.filter(other => other !== cut))}
        />
      ))}
      {suspect && (
        <Notice
          tone="warning"
          message={t('{{distance}} at {{speed}} looks like a vehicle.', {
            distance: formatDistance(suspect.toM - suspect.fromM, units),
            speed: formatRate(
              'ride',
              suspect.toM - suspect.fromM,
              (suspect.toT - suspect.fromT) / SECOND_MS,
              units,
            ),
          })}
          action={{
            label: t('Cut that stretch'),
            onPress: () => add(cutOf(suspect, whole)),
          }}
        />
      )}
      <AppText variant="small" color="muted">
        {t(
          'Add a cut, then drag its ends on the chart. The points stay on this phone, so any cut can be undone later.',
        )}
      </AppText>
    </Screen>
  );
}
