import { commonCopy, counted } from './common';

export const organizeCopy = {
  title: 'Organize',
  show: 'Show',
  tabs: { category: 'Categories', location: 'Locations', property: 'Properties' },
  add: { category: 'New category', location: 'New location', property: 'New property' },
  editTitle: { category: 'Edit category', location: 'Edit location', property: 'Edit property' },
  empty: {
    category: { emoji: '🏷️', title: 'No categories yet', body: 'Group things by what they are.' },
    location: {
      emoji: '🏠',
      title: 'No locations yet',
      body: 'Name the places where you keep things.',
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
  fields: {
    name: 'Name',
    icon: 'Icon',
    color: 'Colour',
    parent: 'Inside',
    noParent: 'Not inside another',
    type: 'Type',
    choices: 'Choices',
    choicesHint: 'One on each line',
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
    children: (n: number): string =>
      `The ${counted(n, 'location')} inside it will be kept, with the items there.`,
    views: (n: number): string =>
      `${counted(n, 'saved view')} ${n === 1 ? 'is' : 'are'} affected. A view that names it follows a reassignment, and otherwise says what is missing.`,
    successor: 'Reassign to',
    chooseSuccessor: 'Choose where they should go.',
    reassign: 'Reassign and delete',
    clear: 'Clear and delete',
  },
};
