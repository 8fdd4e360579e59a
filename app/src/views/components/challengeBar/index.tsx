import type { Units } from '@eqt/core/api/common';
import { templateOf } from '@eqt/core/catalogue/challenges';
import { formatDistance } from '@eqt/core/units/format';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '~/util/hooks/useProfile';
import { useTheme } from '~/hooks/useTheme';
import {
  useChallenges,
  type OpenAttempt,
} from '~/lib/challenges/useChallenges';
import { countdownOf, doneOf, tallyOf } from '~/lib/challenges/wording';
import { useAppState } from '~/store';
import { formatMoment } from '~/util/dates';
import { SPACE } from '~/util/theme';
import { Icon } from '../icon';
import { Column } from '../layout';
import { Tappable } from '../tappable';
import { AppText } from '../text';
import { CountdownBar } from './countdown';

function statusOf(
  { attempt, window: { index }, passed, doneM }: OpenAttempt,
  units: Units,
): string {
  const { requiredM } = templateOf(attempt);
  if (attempt.state === 'scheduled') return t('Challenge starts in');
  if (passed) return t('Window {{index}} passed. Next in', { index });
  if (!requiredM) return t('Window {{index}}: mark your loop', { index });
  return t('Window {{index}}: {{done}} of {{required}}', {
    index,
    done: doneOf(doneM, requiredM, units),
    required: formatDistance(requiredM, units),
  });
}

/** The open attempt's countdown, or the word that it has ended. It leads to the attempt. */
export function ChallengeBar({
  children,
}: {
  children?: ReactNode;
}): ReactElement | null {
  const navigation = useNavigation();
  const units = useUnits();
  const { colors } = useTheme();
  const challenges = useChallenges().data;
  const troubled = useAppState(state => state.connection.trouble !== null);
  const open = challenges?.open[0];
  const waiting = troubled && challenges?.reconnectBy;
  const attempt =
    open?.attempt ?? challenges?.unseen ?? (waiting && challenges.attempts[0]);
  if (!attempt) return null;

  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {open && <CountdownBar {...open} />}
      <Tappable
        style={styles.row}
        onPress={() =>
          navigation.navigate(
            'LiveChallenge',
            { id: attempt.id },
            { pop: true },
          )
        }
      >
        <Icon
          name={open?.passed ? 'checkmark-circle' : 'timer-outline'}
          color={open?.passed ? 'good' : 'brand'}
          size={20}
        />
        <Column gap="none" grow>
          <AppText variant="small">
            {open
              ? statusOf(open, units)
              : t('Your challenge has ended: {{tally}}', {
                  tally: tallyOf(attempt),
                })}
          </AppText>
          {!!waiting && (
            <AppText variant="small" color="accent" bold>
              {t('Get back online by {{when}}', {
                when: formatMoment(waiting),
              })}
            </AppText>
          )}
        </Column>
        {open && (
          <AppText color="accent" bold style={styles.time}>
            {countdownOf(open)}
          </AppText>
        )}
        <Icon name="chevron-forward" size={18} color="muted" />
      </Tappable>
      {!!children && <Column padded>{children}</Column>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
  },
  time: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
