import type { Period } from '@/core/query/periods';
import type { Operator } from '@/core/query/query';
import { perDeadlineKind, type BuiltInSubject } from '@/core/query/subjects';

import { commonCopy, count, counted } from './common';
import { DEADLINE_COPY } from './deadlines';
import { lendingCopy } from './lending';
import { ownershipCopy } from './ownership';

const OFFSET_WORDS = { [-1]: 'Last', 0: 'This', 1: 'Next' };

const SUBJECT_NAMES: Record<BuiltInSubject, string> = {
  category: 'Category',
  location: 'Location',
  value: 'Value',
  deadline: 'Deadline',
  ...perDeadlineKind((kind) => DEADLINE_COPY[kind].name),
  lentTo: lendingCopy.lentTo,
  brand: 'Brand',
  purchasePrice: 'Purchase price',
  purchaseDate: 'Purchase date',
  added: 'Date added',
  gone: ownershipCopy.title,
  photo: 'Photo',
  invoice: 'Invoice',
};

export const filterCopy = {
  title: 'Filters',
  active: (n: number): string => `Filters, ${n} active`,
  show: (n: number | undefined): string =>
    n === undefined ? 'Show items' : `Show ${commonCopy.items(n)}`,
  clearAll: 'Clear all',
  clear: 'Clear',
  any: 'Any',
  subjects: SUBJECT_NAMES,
  operators: {
    anyOf: 'Any of',
    noneOf: 'None of',
    equals: 'Equals',
    contains: 'Contains',
    range: 'Range',
    nextDays: 'Coming up',
    lastDays: 'Recent',
    set: 'Set',
    unset: 'Not set',
    past: 'Already past',
    notPast: 'Not yet ended',
    period: 'Month or year',
  } satisfies Record<Operator, string>,
  has: 'Has one',
  hasNot: 'Has none',
  noValue: 'No value',
  anyKind: 'Any kind',
  form: (subject: string): string => `${subject} condition`,
  match: (subject: string): string => `How to match ${subject}`,
  kind: 'Kind of deadline',
  from: 'From',
  to: 'To',
  part: (subject: string, part: string): string => `${subject} ${part.toLowerCase()}`,
  days: { nextDays: 'Within how many days', lastDays: 'In the last how many days' },
  quickDays: 'Common spans',
  dayCount: (n: number): string => counted(n, 'day'),
  periods: 'Which month or year',
  period: ({ unit, offset }: Period): string => `${OFFSET_WORDS[offset]} ${unit}`,
  perPiece: (currency: string): string => `In ${currency}, per piece.`,
  valueFallback: 'Without a current value, the purchase price counts.',
  findIn: (subject: string): string => `Find in ${subject}`,
  showMore: (n: number): string => `${count(n)} more`,
  inside: (room: string): string => `Inside ${room}`,
  fixFirst: 'Fix the marked field',
  notApplied: (subjects: string[]): string =>
    `What you entered for ${subjects.join(' and ')} was not valid, so it was not applied.`,
  sort: {
    title: 'Sort',
    by: 'Sort by',
    direction: 'Direction',
    bestMatch: 'Best match',
    newest: 'Newest first',
    name: 'Name',
    nextDeadline: 'Next deadline',
    spoken: (words: string): string => `Sort: ${words}`,
    words: ['A to Z', 'Z to A'],
    numbers: ['Low to high', 'High to low'],
    choices: ['As listed', 'Reversed'],
    booleans: ['No first', 'Yes first'],
    dates: ['Earliest first', 'Latest first'],
  },
  missing: {
    thing: (kind: string, name: string | undefined): string =>
      name ? `The ${kind} “${name}” was deleted.` : `A ${kind} used here was deleted.`,
    typeChanged: (name: string): string => `“${name}” now has another type.`,
    blocked: 'Nothing is listed until you edit or remove that condition.',
    unsorted: 'The newest items come first instead.',
    option: (name: string | undefined): string => (name ? `${name} (deleted)` : 'Deleted'),
    property: 'Deleted property',
  },
  suggestion: (subject: string, path: string): string =>
    `Filter by ${subject.toLowerCase()} ${path}`,
  reading: {
    offer: (words: string): string => `Read as ${words}`,
    decline: 'Plain words',
    declineSpoken: 'Search for the plain words',
  },
  totals: (n: number, total: string, sought = ''): string =>
    `${commonCopy.items(n)}${sought && ` for “${sought}”`} · ${total}`,
  badLink: 'That link’s filter could not be read, so all items are shown.',
  empty: {
    title: 'No matching items',
    searched: (text: string): string => `Nothing you own matches “${text}”.`,
    filtered: 'Nothing meets all of this at once.',
    without: (words: string, n: number): string =>
      `Without “${words}” there ${n === 1 ? 'is' : 'are'} ${commonCopy.items(n)}.`,
    lift: (words: string, n: number): string => `Lift “${words}” (${commonCopy.items(n)})`,
    allFilters: 'all filters',
    add: (name: string): string => `Add “${name}”`,
  },
};

export const selectionCopy = {
  start: 'Select',
  stop: 'Stop selecting',
  title: (n: number): string => `${count(n)} selected`,
  all: 'Select all',
  none: 'Select none',
  worth: (total: string): string => `Worth ${total}`,
  unlisted: (n: number): string => `${count(n)} not listed here`,
  unlistedWarning: (n: number): string =>
    `${counted(n, 'selected item is', 'selected items are')} not listed by the current search and filters.`,
  showSelected: 'Show selected',
  showResults: 'Back to results',
  location: 'Move',
  category: 'Category',
  export: 'Export',
  pick: {
    location: (n: number): string => `Move ${commonCopy.items(n)} to`,
    category: (n: number): string => `Category for ${commonCopy.items(n)}`,
  },
  changeTitle: (kind: string, n: number, target: string | undefined): string =>
    target
      ? `Set the ${kind} of ${commonCopy.items(n)} to “${target}”?`
      : `Clear the ${kind} of ${commonCopy.items(n)}?`,
  changeMessage: (kind: string): string =>
    `This replaces the ${kind} that each has now, and can’t be undone.`,
  change: 'Change',
  changed: (n: number): string => `Changed ${commonCopy.items(n)}`,
  deleteTitle: (n: number): string => `Delete ${commonCopy.items(n)}?`,
  deleted: (n: number): string => `Deleted ${commonCopy.items(n)}`,
};
