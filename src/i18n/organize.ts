import { commonCopy, counted } from './common';
import { filterCopy } from './filters';

const quoted = (names: readonly string[]): string => names.map((name) => `“${name}”`).join(', ');
const coverAllOf = (names: readonly string[], heir: string): string =>
  `${quoted(names)} will cover everything in ${heir}.`;

export const organizeCopy = {
  title: 'Organize',
  show: 'Show',
  tabs: { category: 'Categories', location: 'Locations', property: 'Properties' },
  add: { category: 'New category', location: 'New location', property: 'New property' },
  editTitle: { category: 'Edit category', location: 'Edit location', property: 'Edit property' },
  empty: {
    category: { emoji: '🏷️', title: 'No categories yet', body: 'Group items by what they are.' },
    location: {
      emoji: '🏠',
      title: 'No locations yet',
      body: 'Name the rooms and boxes that hold your items.',
    },
    property: {
      emoji: '📝',
      title: 'No properties yet',
      body: 'Add your own fields to every item.',
    },
  },
  presetsTitle: 'Add with one tap',
  addPreset: (name: string): string => `Add ${name}`,
  edit: (name: string): string => `Edit ${name}`,
  inside: (parent: string): string => `in ${parent}`,
  holding: (n: number): string => `${counted(n, 'location')} inside`,
  find: { category: 'Find a category', location: 'Find a location' },
  notFound: { emoji: '🔍', title: 'Nothing matches', body: 'Check the spelling, or type less.' },
  fields: {
    name: 'Name',
    icon: 'Icon',
    color: 'Colour',
    parent: 'Inside',
    noParent: 'Not inside another',
    type: 'Type',
    choices: 'Choices',
    choicesHint: (changes: ReadonlyMap<string, string | null>): string =>
      [...changes]
        .map(([was, is]) => (is === null ? `Removes “${was}”.` : `Renames “${was}” to “${is}”.`))
        .join(' ') || 'One on each line',
  },
  types: { text: 'Text', number: 'Number', date: 'Date', boolean: 'Yes or no', choice: 'Choice' },
  oneLevel: 'Locations nest one level deep, as in House › Garage.',
  successorGone: 'The replacement you chose no longer exists.',
  choiceCount: (limit: number): string => `Give between 1 and ${limit} choices.`,
  valuesClash: (n: number, name: string): string =>
    `${commonCopy.items(n)} already ${n === 1 ? 'has' : 'have'} a different value for ${name}. Nothing was changed.`,
  valuesAtRisk: {
    title: 'Some values no longer fit',
    choiceIntro: 'Items hold values that are not among the choices. Reassign or clear each.',
    otherIntro: 'The new type cannot hold these values as they are.',
    outcome: (held: string, becomes: string | undefined): string =>
      `${held} ${becomes === undefined ? 'will be cleared' : `becomes ${becomes}`}`,
    changeAndSave: 'Change and save',
    heldBy: (value: string, n: number): string => `${value} (${commonCopy.items(n)})`,
    more: (n: number): string =>
      `${counted(n, 'other value')} not listed here will change or be cleared too.`,
    clear: 'Clear',
    clearAndSave: (n: number): string => `Clear from ${commonCopy.items(n)} and save`,
    reassignAndSave: 'Reassign and save',
  },
  remove: {
    title: (name: string): string => `Delete “${name}”?`,
    unused: 'No item uses it.',
    used: (n: number): string =>
      `${commonCopy.items(n)} ${n === 1 ? 'uses' : 'use'} it. No item will be deleted.`,
    children(n: number, room: string | undefined): string {
      const kept = `The ${counted(n, 'location')} inside it will be kept, with the items there`;
      return room
        ? `${kept}: in ${room} if you reassign, or at the top level if you clear.`
        : `${kept}: at the top level, unless you reassign to a top-level location.`;
    },
    views: (names: readonly string[]): string =>
      `${counted(names.length, 'saved view')} ${names.length === 1 ? 'is' : 'are'} affected: ${quoted(names)}.`,
    viewsFollow: 'Views follow',
    following: {
      category: coverAllOf,
      location: coverAllOf,
      property: (names: readonly string[], heir: string): string =>
        `${quoted(names)} will go by ${heir} instead.`,
    },
    staying: (names: readonly string[], gone: string): string =>
      `${quoted(names)} will show “${filterCopy.missing.option(gone)}”.`,
    successor: 'Reassign to',
    chooseSuccessor: 'Choose where they should go.',
    reassign: 'Reassign and delete',
    clear: 'Clear and delete',
  },
};
