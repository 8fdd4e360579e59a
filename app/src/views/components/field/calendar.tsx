import type { ComponentProps, ReactElement } from 'react';
import DateTimePicker, { useDefaultStyles } from 'react-native-ui-datepicker';
import { useTheme } from '~/hooks/useTheme';
import { RADIUS, TAP_TARGET } from '~/util/theme';
import { Icon } from '../icon';

const components = {
  IconPrev: <Icon name="chevron-back" />,
  IconNext: <Icon name="chevron-forward" />,
};

/** The date picker in the app's look, for one day or a range. */
export function Calendar(
  props: ComponentProps<typeof DateTimePicker>,
): ReactElement {
  const { colors, dark } = useTheme();
  const defaults = useDefaultStyles(dark ? 'dark' : 'light');
  const control = {
    minWidth: TAP_TARGET,
    minHeight: TAP_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  const chosen = { backgroundColor: colors.fill, borderRadius: RADIUS };
  const chosenLabel = { color: colors.onFill };
  return (
    <DateTimePicker
      firstDayOfWeek={1}
      components={components}
      styles={{
        ...defaults,
        button_prev: control,
        button_next: control,
        month_selector: control,
        year_selector: control,
        day_cell: { minHeight: TAP_TARGET },
        weekday_label: { color: colors.muted, fontSize: 13 },
        today: {
          borderColor: colors.brand,
          borderWidth: 1,
          borderRadius: RADIUS,
        },
        selected: chosen,
        selected_label: chosenLabel,
        selected_month: chosen,
        selected_month_label: chosenLabel,
        selected_year: chosen,
        selected_year_label: chosenLabel,
        range_start_label: chosenLabel,
        range_end_label: chosenLabel,
        range_middle: { backgroundColor: 'transparent' },
        range_middle_label: { color: colors.text },
        range_fill: { backgroundColor: colors.wash },
      }}
      {...props}
    />
  );
}
