import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Platform } from 'react-native';

export const FONT_FILES = { Figtree_400Regular, Figtree_600SemiBold, Figtree_700Bold };

// For scripts that the typeface lacks, phones fall back by themselves, and browsers to a serif.
const family = (name: keyof typeof FONT_FILES): string =>
  Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;

export const FONTS = {
  regular: family('Figtree_400Regular'),
  semibold: family('Figtree_600SemiBold'),
  bold: family('Figtree_700Bold'),
};
