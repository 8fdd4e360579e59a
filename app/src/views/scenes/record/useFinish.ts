import { formatDistance } from '@eqt/core/units/format';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction, type Action } from '~/hooks/useAction';
import { useMenu } from '~/hooks/useMenu';
import { useUnits } from '~/hooks/useProfile';
import { discardRecording, finishRecording } from '~/lib/recorder/finish';
import { getLive, type LiveRecording } from '~/lib/recorder/live';
import { formatClock } from '~/util/dates';

export type Gesture = 'hold' | 'tap';

const SHORTEST_M = 50;

type Decision = 'discard' | { trimAt?: number };

/** Recording goes on while a question is open, so cancelling loses nothing. */
export function useFinish(): Action<[Gesture]> {
  const { t } = useTranslation();
  const units = useUnits();
  const navigation = useNavigation();
  const ask = useMenu();

  async function decide(
    live: LiveRecording,
    gesture: Gesture,
  ): Promise<Decision | undefined> {
    const { impossiblePace } = live;
    const { distanceM } = live.figures;
    const distance = formatDistance(distanceM, units);
    if (distanceM < SHORTEST_M)
      return ask<Decision>({
        title: t('Only {{distance}} was recorded', { distance }),
        options: [
          { value: 'discard', label: t('Discard'), destructive: true },
          { value: {}, label: t('Save anyway') },
        ],
      });
    if (impossiblePace) {
      const { trimAt, keptM } = impossiblePace;
      return ask<Decision>({
        title: t('Did you get into a vehicle?'),
        message: t(
          'From {{time}} you moved faster than an athlete can. You can change this later.',
          {
            time: formatClock(trimAt),
          },
        ),
        options: [
          {
            value: { trimAt },
            label: t('Trim to {{distance}}', {
              distance: formatDistance(keptM, units),
            }),
          },
          { value: {}, label: t('Keep all {{distance}}', { distance }) },
        ],
      });
    }
    if (gesture === 'hold') return {};
    return ask<Decision>({
      title: t('Finish at {{distance}}?', { distance }),
      options: [{ value: {}, label: t('Finish and save') }],
    });
  }

  return useAction(async (gesture: Gesture) => {
    const live = getLive();
    const decision = live && (await decide(live, gesture));
    if (!decision) return;
    if (decision === 'discard') {
      await discardRecording();
      navigation.goBack();
    } else {
      const id = await finishRecording(decision.trimAt);
      navigation.dispatch(
        StackActions.replace('Activity', { id, justFinished: true }),
      );
    }
  });
}
