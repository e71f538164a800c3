export { RootLayout as default, CrashScreen as ErrorBoundary } from '@/features/shell/RootLayout';

// A screen opened by a link still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
