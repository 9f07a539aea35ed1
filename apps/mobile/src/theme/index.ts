import { useSyncExternalStore } from 'react';
import { Appearance, StyleSheet } from 'react-native';
import { PALETTES, type Palette } from './tokens';

export * from './tokens';

function watchScheme(onChange: () => void) {
  const listener = Appearance.addChangeListener(onChange);
  return () => listener.remove();
}

const currentScheme = () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

/** In a browser, `useColorScheme` can miss a change that comes during a redraw. */
export const useScheme = () => useSyncExternalStore(watchScheme, currentScheme);

export const useColors = (): Palette => PALETTES[useScheme()];

/** Builds a style sheet once for each palette, and gives the hook that picks between them. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Palette) => T) {
  const sheets = {
    light: StyleSheet.create(build(PALETTES.light)),
    dark: StyleSheet.create(build(PALETTES.dark)),
  };
  return function useStyles(): T {
    return sheets[useScheme()];
  };
}

/** The hairline under a row of a list. */
export const ruleBelow = (color: string) => ({
  borderBottomWidth: StyleSheet.hairlineWidth,
  borderBottomColor: color,
});
