export const captureCopy = {
  fileMissing: 'This file is no longer on the device.',
  unreadableImage: 'This image can’t be read. It may be damaged, or in an unknown format.',
};
