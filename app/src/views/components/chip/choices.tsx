import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '~/hooks/useTheme';
import { RADIUS, SPACE } from '~/util/theme';
import { Icon, type IconName } from '../icon';
import { Inline } from '../layout';
import { Tappable } from '../tappable';
import { AppText } from '../text';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface Props<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly Choice<Value>[];
  /** A list makes them checkboxes. */
  value: Value | readonly Value[] | null;
  onSelect: (value: Value) => void;
  /** One joined bar in place of pills. */
  segmented?: boolean;
}

export function Choices<Value extends string | number>({
  label,
  options,
  value,
  onSelect,
  segmented,
}: Props<Value>): ReactElement {
  const { colors } = useTheme();
  const several = Array.isArray(value);
  return (
    <Inline
      role={several ? 'group' : 'radiogroup'}
      aria-label={label}
      gap={segmented ? 'none' : 's'}
      align="stretch"
      wrap
      style={segmented && [styles.bar, { borderColor: colors.fill }]}
    >
      {options.map(option => {
        const chosen = several
          ? value.includes(option.value)
          : value === option.value;
        const ink = chosen ? 'onFill' : 'accent';
        return (
          <Tappable
            key={option.value}
            role={several ? 'checkbox' : 'radio'}
            aria-label={option.label}
            aria-checked={chosen}
            onPress={() => onSelect(option.value)}
            style={[
              styles.option,
              segmented ? styles.segment : styles.pill,
              {
                borderColor: colors.fill,
                backgroundColor: colors[chosen ? 'fill' : 'surface'],
              },
            ]}
          >
            {option.icon && <Icon name={option.icon} size={18} color={ink} />}
            <AppText variant="small" color={ink} bold center>
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  bar: { borderWidth: 1, borderRadius: RADIUS, overflow: 'hidden' },
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  segment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.xs },
  pill: { borderWidth: 1, borderRadius: 999, paddingHorizontal: SPACE.l },
});
