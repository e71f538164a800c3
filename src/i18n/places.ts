export const placeCopy = {
  title: 'Location',
  none: 'No location',
  move: 'Move',
  moveTo: 'Move to',
  addHere: 'Add here',
  inside: 'Inside',
  addInside: 'New location inside',
  openRoom: (name: string): string => `In ${name}`,
  things: (hasBoxes: boolean): string => (hasBoxes ? 'All items here' : 'Items'),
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
