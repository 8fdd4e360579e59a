import { useColorScheme } from 'react-native';
import { PALETTES, type Colors } from '~/util/theme';

export function useTheme(): { colors: Colors; dark: boolean } {
  const dark = useColorScheme() === 'dark';
  return { colors: PALETTES[dark ? 'dark' : 'light'], dark };
}
