import { ensureBrowser } from './browser.mjs';
import { run } from './shell.mjs';

export function exportApp(platforms, folder, env = {}, flags = []) {
  const targets = platforms.flatMap((platform) => ['--platform', platform]);
  run('expo', ['export', ...targets, '--output-dir', folder, ...flags], {
    NODE_ENV: 'production',
    EXPO_PUBLIC_TEST_TOOLS: '',
    ...env,
  });
}

/** Builds what browser tests and benchmarks drive, and gives the environment that they need. */
export function prepareBrowserRun() {
  const CHROME_PATH = ensureBrowser();
  if (!process.env.KEEP_BUILD) {
    exportApp(['web'], 'build/web-test', {
      EXPO_PUBLIC_TEST_TOOLS: '1',
      EXPO_PUBLIC_ASSIST_URL: '/',
    });
  }
  return { CHROME_PATH };
}
