import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { Settings } from '@/core/model';
import { ThemeContext } from '@/ui/theme';
import { buildTheme } from '@/ui/theme/build';

interface ThemedProps {
  /** Absent until the database is open. */
  settings?: Pick<Settings, 'theme' | 'design' | 'accentColor'>;
  children: ReactNode;
}

export function Themed({ settings, children }: ThemedProps): ReactElement {
  const { theme: choice = 'system', design, accentColor } = settings ?? {};
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? systemScheme : choice;
  const theme = useMemo(
    () => buildTheme(scheme, design, accentColor),
    [scheme, design, accentColor],
  );
  const navigationTheme = useMemo(() => {
    const base = theme.scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { page, card, border, text, accent } = theme.colors;
    return {
      ...base,
      colors: { ...base.colors, background: page, card, border, text, primary: accent },
    };
  }, [theme]);
  useEffect(() => void setBackgroundColorAsync(theme.colors.page), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </ThemeContext>
  );
}
