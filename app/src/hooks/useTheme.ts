import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { PALETTES, type Colors } from '~/util/theme';

let scheme = Appearance.getColorScheme();
Appearance.addChangeListener(({ colorScheme }) => (scheme = colorScheme));

// The browser's useColorScheme subscribes again on each render, and so can miss a change.
function subscribe(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

export function useTheme(): { colors: Colors; dark: boolean } {
  const dark = useSyncExternalStore(subscribe, () => scheme === 'dark');
  return { colors: PALETTES[dark ? 'dark' : 'light'], dark };
}
