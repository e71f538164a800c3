import { LIMITS } from '@/core/limits';

import { commonCopy, count, counted } from './common';

// Rounded up, so that a file just past a limit never reads as equal to it.
const megabytes = (bytes: number): string => `${count(Math.ceil(bytes / 104_857.6) / 10)} MB`;

export const captureCopy = {
  fileMissing: 'This file is no longer on the device.',
  unreadableImage: 'This image can’t be read. It may be damaged, or in an unknown format.',
  unreadableAttachment: 'This is neither a PDF nor an image that can be read.',
  tooLarge: (size: number, limit: number): string =>
    `This file is too large: it has ${megabytes(size)}, and the limit is ${megabytes(limit)}.`,
  about: (name: string, problem: string): string => `“${name}” was not added. ${problem}`,
  unreadHeics: (names: readonly string[]): string =>
    `Not added: ${names.map((name) => `“${name}”`).join(', ')}. HEIC photos can’t be read here. Export ${names.length === 1 ? 'it' : 'them'} as JPEG from your photo app first.`,
  noRoom: (room: number): string =>
    `There was room for ${counted(room, 'more file')}, so the rest were left out.`,
  shotName: 'Photo',
  camera: {
    whyTitle: 'Use the camera',
    why: {
      photo: 'The camera photographs your belongings and invoices. The photos stay on this device.',
      barcode: 'The camera reads the barcode. It takes no photo.',
    },
    allow: 'Allow camera',
    deniedTitle: 'Camera access is off',
    denied:
      'This app isn’t allowed to use the camera. Turn it on in settings, or go on without it.',
    askAgain: 'Ask again',
    openSettings: 'Open settings',
    browserSettings: 'Allow the camera in the site settings, behind the icon in the address bar.',
    failedTitle: 'The camera didn’t start',
    failed: 'Another app may be using it. Try again, or go on without it.',
    take: 'Take photo',
    gallery: 'Choose from gallery',
    manual: 'Enter details manually',
  },
  photos: {
    screenTitle: 'Photo',
    title: (n: number, limit: number): string => `Photos · ${n} / ${limit}`,
    camera: 'Camera',
    gallery: 'Gallery',
    addFromCamera: 'Add a photo with the camera',
    addFromGallery: 'Add photos from the gallery',
    position: (index: number, total: number): string => `Photo ${index + 1} of ${total}`,
    viewCover: 'View the cover photo',
    cover: 'Cover',
    makeCover: 'Make cover',
    remove: 'Remove',
    previous: 'Previous photo',
    next: 'Next photo',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    missing: 'Photo missing',
  },
  kinds: { invoice: 'Invoice', document: 'Document' },
  attachments: {
    title: 'Invoices and documents',
    hint: (pdfLimit: number, imageLimit: number): string =>
      `A PDF of up to ${megabytes(pdfLimit)}, or a photo of up to ${megabytes(imageLimit)}.`,
    file: 'File',
    addFile: 'Attach a file',
    addPhoto: 'Attach a photo',
    cameraTitle: 'Photograph a document',
    kindOf: (name: string): string => `Kind of ${name}`,
    photographed: { invoice: 'Receipt', document: 'Document' },
    rename: 'Rename',
    renameOne: (name: string): string => `Rename ${name}`,
    name: 'Attachment name',
    share: 'Share',
  },
  barcode: {
    screenTitle: 'Barcode',
    findTitle: 'Find by barcode',
    aim: 'Point the camera at a barcode or QR code.',
    scan: 'Scan a code',
    several: 'Several codes are in view. Which one?',
    typed: 'Or type the number',
    submit: 'Look up',
    problems: {
      empty: 'Type the code that is printed beside the symbol.',
      tooLong: `This code is too long to keep: the limit is ${counted(LIMITS.barcodeLength, 'character')}.`,
      length: 'Enter all 8, 12 or 13 digits, also the small ones at each end.',
      checkDigit: 'These digits don’t add up to a barcode. One may be mistyped.',
    },
    owned: (code: string): string => `${code} is already in your inventory.`,
    addAnyway: 'Add as another item',
    notOwned: (code: string): string => `No item has the barcode ${code}.`,
    add: 'Add as a new item',
    searchText: 'Search all fields',
  },
  lookup: {
    looking: 'Looking up the barcode…',
    found: 'Product found.',
    credit: 'From Open Food Facts: data under ODbL, pictures under CC BY-SA.',
    fetchingImage: 'Fetching the photo…',
    nameless: 'The product is known, but not its name.',
    noImage: 'The photo couldn’t be added.',
    unknown: 'This barcode isn’t in the product database. Type the name.',
    busy: 'Open Food Facts is busy. Try again in a minute, or type the name.',
    noAnswer: 'Open Food Facts didn’t answer. Try again, or type the name.',
    offline: `${commonCopy.needsInternet}. Only the barcode is filled in.`,
    source: 'View on Open Food Facts',
    standIn: 'Demo products only, in place of Open Food Facts.',
  },
};
