// `toLocaleString` would make a formatter at each call, which is slow on Hermes.
let numbers: Intl.NumberFormat | undefined;

export const count = (n: number): string => (numbers ??= new Intl.NumberFormat()).format(n);

export const counted = (n: number, one: string, many = `${one}s`): string =>
  `${count(n)} ${n === 1 ? one : many}`;

export const commonCopy = {
  appName: 'Personal Inventory',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  edit: 'Edit',
  loading: 'Loading',
  none: 'None',
  notSet: 'Not set',
  no: 'No',
  yes: 'Yes',
  retry: 'Retry',
  save: 'Save',
  saving: 'Saving changes',
  needsInternet: 'Needs internet',
  items: (n: number): string => counted(n, 'item'),
  clearText: 'Clear text',
  choose: 'Choose',
  fieldValue: (label: string, value: string): string => `${label}: ${value}`,
  clearField: (label: string): string => `Clear ${label}`,
  remove: (label: string): string => `Remove ${label}`,
  find: 'Find',
  findOrCreate: 'Find or create',
  nothingFound: 'Nothing matches.',
  moreOptions: (n: number): string => `${count(n)} more. Type to narrow the list.`,
  create: (name: string): string => `Create “${name}”`,
  nameTaken: (name: string): string => `“${name}” already exists. Choose another name.`,
  diskFull: 'The device’s storage is full. Free some space and try again.',
  failed: (cause: string): string => `That didn’t work: ${cause}`,
  notFetched:
    'Part of the app couldn’t be downloaded. Check your connection, then try again or reload.',
  readFailed: 'Couldn’t load this',
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
};
