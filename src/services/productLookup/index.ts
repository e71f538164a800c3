import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createLocalProducts, DEMO_PRODUCTS } from './localProducts';
import { createOpenFoodFacts, OPEN_FOOD_FACTS_URL } from './openFoodFacts';
import type { ProductLookup } from './types';

export function createProductLookup(): ProductLookup {
  const baseUrl = process.env.EXPO_PUBLIC_PRODUCTS_URL || OPEN_FOOD_FACTS_URL;
  if (baseUrl === 'demo') return createLocalProducts(DEMO_PRODUCTS);
  const contact = process.env.EXPO_PUBLIC_CONTACT_EMAIL;
  const app = `PersonalInventory/${Constants.expoConfig?.version ?? '1'}`;
  const userAgent = contact ? `${app} (${contact})` : app;
  return createOpenFoodFacts({ baseUrl, userAgent: Platform.OS === 'web' ? null : userAgent });
}
