import { getDocumentAsync } from 'expo-document-picker';

import type { Disk } from './types';

/** expo-image-picker would drop the whole choice if the browser knew no type for one file. */
export const pickImages: Disk['pickImages'] = async (limit) => {
  const { assets } = await getDocumentAsync({
    type: 'image/*',
    multiple: limit > 1,
    base64: false,
  });
  return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
};
