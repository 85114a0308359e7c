import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Colors, type Scheme } from './colors';

export const SchemeContext = createContext<Scheme>('light');

export const useScheme = (): Scheme => useContext(SchemeContext);

export const useColors = (): Colors => PALETTES[useScheme()];

/** Builds a style sheet for each scheme once, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(describe(PALETTES.light)),
    dark: StyleSheet.create(describe(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
