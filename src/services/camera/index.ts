import { openSettings } from 'expo-linking';

export const openCameraSettings = (): Promise<void> => openSettings();

/** A phone's barcode reader is built in. */
export async function prepareScanner(): Promise<void> {}
