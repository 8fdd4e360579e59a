import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useTheme } from '~/hooks/useTheme';
import { SPACE } from '~/util/theme';
import { Column } from '../layout';
import { AppText } from '../text';

export interface FieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  grow?: boolean;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hint,
  error,
  grow,
  style,
  ...rest
}: FieldProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(error);
  return (
    <Column gap="xs" grow={grow}>
      <AppText bold>{label}</AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        style={[
          styles.input,
          {
            color: colors.text,
            backgroundColor: colors.surface,
            borderColor: error ? colors.bad : colors.brand,
            outlineColor: error ? colors.bad : colors.accent,
          },
          style,
        ]}
        {...rest}
      />
      {!!(error ?? hint) && (
        <AppText
          // A browser announces an alert that appears, and not a hint that turns into one.
          key={error ? 'error' : 'hint'}
          variant="small"
          color={error ? 'bad' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {error ?? hint}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 48,
    width: '100%',
    borderWidth: 2,
    borderRadius: 8,
    paddingHorizontal: SPACE.m,
    fontSize: 16,
  },
});
