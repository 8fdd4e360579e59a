import {
  lengthM,
  looksLikeRide,
  type Doubt,
} from '@eqt/core/track/fastStretches';
import { formatDistance } from '@eqt/core/units/format';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction, type Action } from '~/util/hooks/useAction';
import { useConfirm } from '~/hooks/useConfirm';
import { useMenu } from '~/hooks/useMenu';
import { useUnits } from '~/util/hooks/useProfile';
import { readOnce } from '~/lib/data/commit';
import {
  discardRecording,
  finishRecording,
  type Ending,
} from '~/lib/recorder/finish';
import { getLive, type LiveRecording } from '~/lib/recorder/live';
import { questAtStake } from '~/lib/recorder/stakes';
import { formatClock } from '~/util/dates';

export type Gesture = 'hold' | 'tap';

const SHORTEST_M = 50;

type Decision = 'discard' | Ending;

interface Question {
  title: string;
  message?: string;
  options: { value: Ending; label: string }[];
}

/** Recording goes on while a question is open, so cancelling loses nothing. */
export function useFinish(): Action<[Gesture]> {
  const { t } = useTranslation();
  const units = useUnits();
  const navigation = useNavigation();
  const ask = useMenu();
  const confirm = useConfirm();

  /** A badge must be true, so a pace that is only doubtful is asked about when one is at stake. */
  async function aboutPace(live: LiveRecording): Promise<Question | undefined> {
    const { sport, figures } = live;
    const { fast } = live.outline();
    const quest = fast.doubtful.length
      ? await readOnce(questAtStake, live)
      : null;
    const without: Doubt = quest ? 'doubtful' : 'impossible';
    const [first] = fast[without];
    const keptM = figures.distanceM - lengthM(fast[without]);
    const isRide =
      sport === 'run' &&
      fast.doubtful.length > 0 &&
      looksLikeRide(figures, fast.impossible);
    if (!first && !isRide) return undefined;

    const distance = formatDistance(figures.distanceM, units);
    const pace =
      isRide || !first
        ? t('All of it was at riding speed.')
        : t(
            'From {{time}}, {{distance}} looks like a drive. You can change a cut later.',
            {
              distance: formatDistance(lengthM(fast[without]), units),
              time: formatClock(first.fromT),
            },
          );
    const options: Question['options'] = [];
    if (isRide)
      options.push({ value: { sport: 'ride' }, label: t('It was a ride') });
    if (first && keptM >= SHORTEST_M)
      options.push({
        value: { without },
        label: t('Cut to {{distance}}', {
          distance: formatDistance(keptM, units),
        }),
      });
    options.push({
      value: {},
      label: isRide
        ? t('Keep as a run')
        : t('Keep all {{distance}}', { distance }),
    });
    return {
      title: isRide ? t('Was this a ride?') : t('Did you get into a vehicle?'),
      message: quest
        ? `${pace} ${t('Keeping it all finishes {{quest}}.', { quest })}`
        : pace,
      options,
    };
  }

  async function decide(
    live: LiveRecording,
    gesture: Gesture,
  ): Promise<Decision | undefined> {
    const distance = formatDistance(live.figures.distanceM, units);
    const discard = {
      value: 'discard',
      label: t('Discard'),
      destructive: true,
    } as const;
    if (live.figures.distanceM < SHORTEST_M)
      return ask<Decision>({
        title: t('Only {{distance}} was recorded', { distance }),
        options: [discard, { value: {}, label: t('Save anyway') }],
      });

    const doubt = await aboutPace(live);
    if (!doubt && gesture === 'hold') return {};
    const question = doubt ?? {
      title: t('Finish at {{distance}}?', { distance }),
      options: [{ value: {}, label: t('Finish and save') }],
    };
    const decision = await ask<Decision>({
      ...question,
      options: [...question.options, discard],
    });
    if (decision !== 'discard') return decision;
    const isSure = await confirm({
      title: t('Discard {{distance}}?', { distance }),
      message: t('The recording is deleted for good.'),
      confirm: t('Discard the recording'),
    });
    return isSure ? decision : undefined;
  }

  return useAction(async (gesture: Gesture) => {
    const live = getLive();
    const decision = live && (await decide(live, gesture));
    if (!decision) return;
    if (decision === 'discard') {
      await discardRecording();
      navigation.goBack();
    } else {
      const id = await finishRecording(decision);
      navigation.dispatch(
        StackActions.replace('Activity', { id, justFinished: true }),
      );
    }
  });
}
