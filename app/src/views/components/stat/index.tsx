import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../icon';
import { Inline } from '../layout';
import { AppText } from '../text';

interface Props {
  icon: IconName;
  label: string;
  value: string;
}

export function StatRow({ icon, label, value }: Props): ReactElement {
  return (
    <Inline gap="m" accessible style={styles.row}>
      <Icon name={icon} size={20} />
      <AppText style={styles.label}>{label}</AppText>
      <AppText color="accent" bold style={styles.value}>
        {value}
      </AppText>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 26 },
  label: { flexGrow: 1 },
  value: {
    flexShrink: 0,
    maxWidth: '55%',
    textAlign: 'right',
    fontVariant: ['tabular-nums'],
  },
});
