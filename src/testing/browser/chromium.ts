export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROME_PATH || undefined,
  // No name resolves but this machine's own, so not even the browser itself can call out.
  args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1'],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'Europe/Berlin',
};
