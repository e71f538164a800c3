import { launchImageLibraryAsync } from 'expo-image-picker';

import { captureCopy } from '@/i18n/capture';

import type { Disk } from './types';

/** The system's picker needs no permission, and gives copies in the cache. */
export const pickImages: Disk['pickImages'] = async (limit) => {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    // Anything less makes the picker decode and encode each photo once more.
    quality: 1,
    shouldDownloadFromNetwork: true,
  });
  return (assets ?? []).map(({ uri, fileName }) => ({
    uri,
    name: fileName ?? captureCopy.shotName,
  }));
};
