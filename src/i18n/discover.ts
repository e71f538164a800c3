import { commonCopy, counted } from './common';

export const discoverCopy = {
  total: 'Total value',
  empty: {
    title: 'Nothing to sum up yet',
    body: 'Add an item, and its value and deadlines appear here.',
    action: 'Go to items',
  },
  valuable: 'Most valuable',
  byThePiece: 'Ranked by the value of one piece.',
  noValues: 'Give an item a value or a purchase price to see it here.',
  allByValue: 'All items by value',
  deadlines: (days: number): string => `Deadlines in the next ${days} days`,
  noDeadlines: 'Nothing ends or expires in this time.',
  expired: (n: number): string => `${commonCopy.items(n)} ${n === 1 ? 'has' : 'have'} expired`,
  daysLeft: (days: number): string => ['Today', 'Tomorrow'][days] ?? `In ${counted(days, 'day')}`,
  allDeadlines: (n: number): string => `Show ${commonCopy.items(n)} in the list`,
  allInReminders: 'Show all in Reminders',
  chartBy: 'Show value by',
  chartKinds: { category: 'Category', location: 'Room' },
  chart: {
    category: {
      title: 'Value by category',
      none: 'No category',
      others: (n: number): string => counted(n, 'other category', 'other categories'),
    },
    location: {
      title: 'Value by room',
      none: 'No location',
      others: (n: number): string => counted(n, 'other room'),
    },
  },
  recent: 'Recently added',
  allByAdded: 'All items, newest first',
};
