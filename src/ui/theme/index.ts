import { createContext, use } from 'react';

import { buildTheme, type Theme } from './build';

export type { Signal } from './build';
export { CONTENT_WIDTH, ROUND, space, TAB_BAR_HEIGHT, TAP_SIZE } from './metrics';

export const ThemeContext = createContext<Theme>(buildTheme('light'));

export function useTheme(): Theme {
  return use(ThemeContext);
}
