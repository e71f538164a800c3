export const shareCopy = {
  title: 'Share',
  template: 'Template',
  templates: { banner: 'Banner', print: 'Print', poster: 'Poster' },
  preview: (words: string): string => `Preview: ${words}`,
  showValue: 'Show the value',
  privacy: 'Location, barcode and properties are never in the image.',
  send: 'Share image',
  fileName: 'My item.jpg',
};
