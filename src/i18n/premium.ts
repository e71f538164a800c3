import { LIMITS } from '@/core/limits';

export const premiumCopy = {
  title: 'Premium',
  see: 'See Premium',
  pitch: 'Room for everything you own',
  active: 'Premium is active',
  free: 'Free version',
  atLimit: (withGone: boolean): string =>
    `You have reached the ${LIMITS.freeItems} items of the free version${withGone ? ', counting those that are no longer yours' : ''}. They all stay, and you can still edit them.`,
  benefits: [
    { emoji: '📦', title: 'No item limit', body: `The free version holds ${LIMITS.freeItems}.` },
    {
      emoji: '🔔',
      title: 'Reminders that notify you',
      body: 'Set your own, and hear of every deadline.',
    },
    { emoji: '☁️', title: 'Google Drive backup', body: 'On demand, or every week by itself.' },
    { emoji: '✨', title: 'More AI credits', body: '200 a month instead of 10.' },
  ],
  testNotice: 'This is a test purchase. Nothing is charged.',
  buy: 'Buy Premium',
  restore: 'Restore purchase',
  welcome: 'Welcome to Premium',
  refusals: {
    cancel: 'The purchase was cancelled. Nothing has changed.',
    failure: 'The store could not complete this. Nothing has changed.',
    nothingToRestore: 'No earlier purchase was found.',
  },
};
