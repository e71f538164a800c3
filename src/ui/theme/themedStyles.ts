import { StyleSheet } from 'react-native';

import { useTheme } from '.';
import type { Theme } from './build';

/**
 * A hook for a style sheet that is made once for each theme. It is for what every row draws, since
 * a browser works an inline style out again at each draw.
 */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (theme: Theme) => Styles,
): () => Styles {
  const sheets = new WeakMap<Theme, Styles>();
  function sheetFor(theme: Theme): Styles {
    const sheet = sheets.get(theme) ?? StyleSheet.create(describe(theme));
    sheets.set(theme, sheet);
    return sheet;
  }
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
