import { queryOf } from '@/core/query/query';

export const viewCopy = {
  title: 'Views',
  save: 'Save view',
  name: 'View name',
  none: 'Search or filter the list, then tap “Save view” to keep it one tap away.',
  suggested: 'Suggested views',
  changed: (name: string): string => `${name} (changed)`,
  update: 'Update',
  saveAsNew: 'Save as new',
  revert: 'Revert',
  edit: 'Edit views',
  rename: 'Rename view',
  actions: {
    rename: (name: string): string => `Rename ${name}`,
    up: (name: string): string => `Move ${name} up`,
    down: (name: string): string => `Move ${name} down`,
    duplicate: (name: string): string => `Duplicate ${name}`,
    delete: (name: string): string => `Delete ${name}`,
  },
  deleteTitle: (name: string): string => `Delete the view “${name}”?`,
  deleteMessage: 'Its items are not deleted.',
  copySuffix: (attempt: number): string => (attempt === 1 ? ' copy' : ` copy ${attempt}`),
  tooMany: (limit: number): string => `You can keep at most ${limit} views. Delete one first.`,
};

export const SUGGESTED_VIEWS = [
  {
    name: 'Expiring soon',
    query: queryOf({
      conditions: [{ subject: 'deadline', op: 'nextDays', days: 30 }],
      sort: { by: 'deadline', descending: false },
    }),
  },
  { name: 'Lent out', query: queryOf({ conditions: [{ subject: 'lentTo', op: 'set' }] }) },
  { name: 'No invoice', query: queryOf({ conditions: [{ subject: 'invoice', op: 'unset' }] }) },
  { name: 'No photo', query: queryOf({ conditions: [{ subject: 'photo', op: 'unset' }] }) },
  {
    name: 'No location',
    query: queryOf({ conditions: [{ subject: 'location', op: 'anyOf', values: [null] }] }),
  },
];
