import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useTheme } from '~/hooks/useTheme';
import { RADIUS, SPACE } from '~/util/theme';
import { Button } from '../button';
import { Icon } from '../icon';
import { Column, Inline } from '../layout';
import { AppText } from '../text';

const TONES = {
  info: { color: 'info', icon: 'information-circle' },
  good: { color: 'good', icon: 'checkmark-circle' },
  warning: { color: 'accent', icon: 'warning' },
  error: { color: 'bad', icon: 'alert-circle' },
} as const;

interface Props {
  /** Nothing is drawn without one, so an optional error can be passed as it is. */
  message: string | null | undefined;
  title?: string;
  tone?: keyof typeof TONES;
  action?: { label: string; onPress: () => void };
}

export function Notice({
  message,
  title,
  tone = 'info',
  action,
}: Props): ReactElement | null {
  const { colors } = useTheme();
  useAnnouncement(tone === 'error' ? message : null);
  if (!message) return null;
  const { color, icon } = TONES[tone];
  return (
    <Column
      gap="s"
      role={tone === 'error' ? 'alert' : 'status'}
      style={[
        styles.notice,
        { backgroundColor: colors.surface, borderColor: colors[color] },
      ]}
    >
      <Inline align="flex-start">
        <Icon name={icon} size={20} color={color} />
        <Column gap="xs" grow>
          {!!title && <AppText bold>{title}</AppText>}
          <AppText variant="small">{message}</AppText>
        </Column>
      </Inline>
      {action && <Button kind="secondary" small {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { borderWidth: 1, borderRadius: RADIUS, padding: SPACE.m },
});
