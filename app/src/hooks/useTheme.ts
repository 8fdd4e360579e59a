import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { PALETTES, type Colors } from '~/util/theme';

// The browser's useColorScheme subscribes again on each render, and so can miss a change.
function subscribe(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

const isDark = (): boolean => Appearance.getColorScheme() === 'dark';

export function useTheme(): { colors: Colors; dark: boolean } {
  const dark = useSyncExternalStore(subscribe, isDark);
  return { colors: PALETTES[dark ? 'dark' : 'light'], dark };
}
