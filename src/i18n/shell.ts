export const shellCopy = {
  tabs: { items: 'Items', organize: 'Organize', discover: 'Discover', reminders: 'Reminders' },
  withDue: (tab: string, n: number): string => `${tab}, ${n} due`,
  gate: {
    failed: 'Couldn’t open your inventory',
    insecure:
      'A browser stores data only for an https address or localhost. Open the app at one of those.',
    newerTitle: 'Update the app',
    newerBody:
      'Your inventory was saved by a newer version of the app. It has been left untouched.',
    elsewhereTitle: 'This is open in another tab',
    elsewhereBody:
      'Your inventory can be open in one tab at a time. Close the other tab, then retry.',
  },
  crashed: 'Something went wrong',
  notFound: { title: 'Page not found', body: 'This link leads nowhere in the app.' },
  onboarding: {
    storage: {
      emoji: '🏡',
      title: 'Your things, on your device',
      body: 'Record what you own, find it at once and prove it after damage. There is nothing to sign up for: everything is stored on this device.',
      note: 'Make a backup now and then. On an iPhone, Apple’s own device backup includes your inventory too, if you have it turned on.',
    },
    assistant: {
      emoji: '✨',
      title: 'An assistant, if you want one',
      body: 'The AI assistant can recognize items, read invoices and estimate values. It sends a photo or invoice to a server only when you ask it to.',
      note: 'Everything else works without it. You can change this in Settings.',
    },
    step: (n: number, of: number): string => `${n} of ${of}`,
    next: 'Next',
    start: 'Get started',
  },
};
