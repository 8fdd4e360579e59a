import type { TextInputProps } from 'react-native';

export const EMAIL_INPUT: TextInputProps = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export const CODE_INPUT: TextInputProps = {
  autoComplete: 'one-time-code',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export const PASSWORD_INPUT: TextInputProps = {
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
};

export const NEW_PASSWORD_INPUT: TextInputProps = {
  ...PASSWORD_INPUT,
  autoComplete: 'new-password',
};
