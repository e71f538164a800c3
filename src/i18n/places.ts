import { count, counted } from './common';

export const placeCopy = {
  title: 'Location',
  none: 'No location',
  move: 'Move',
  moveTo: 'Move to',
  addHere: 'Add here',
  inside: 'Inside',
  addInside: 'New location inside',
  openRoom: (name: string): string => `In ${name}`,
  things: (hasBoxes: boolean): string => (hasBoxes ? 'All items here' : 'Items here'),
  showInList: 'Search or select',
  empty: {
    emoji: '📦',
    title: 'Nothing here yet',
    body: 'Tap “Add here”, or open an item and tap “Move”.',
  },
  gone: {
    emoji: '🫥',
    title: 'Location not found',
    body: 'This location has been deleted, or its label belongs to another inventory.',
  },
  goToOrganize: 'Go to Organize',
};

export const labelCopy = {
  title: 'Labels',
  intro: 'Stick a label on a box or a door. Scanning it shows what is inside.',
  all: 'Select all',
  none: 'Select none',
  printSome: (n: number): string => `Print ${n === 0 ? 'labels' : counted(n, 'label')}`,
  drawing: 'Drawing the labels',
  noneChosen: 'Choose the locations to print labels for.',
  tooMany: (limit: number): string => `Print at most ${count(limit)} labels at a time.`,
  unknown: 'An unknown location’s label',
  notAnItemCode: 'That is a location’s label, not an item’s code.',
};
