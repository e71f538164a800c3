import type { GroupKind, PropertyDef } from '@/core/model';
import { isSameName } from '@/core/text';

export const GROUP_PRESETS: Record<GroupKind, { name: string; icon: string }[]> = {
  category: [
    { name: 'Electronics', icon: '💻' },
    { name: 'Furniture', icon: '🛋️' },
    { name: 'Tools', icon: '🔧' },
    { name: 'Appliances', icon: '🔌' },
    { name: 'Clothing', icon: '👕' },
    { name: 'Jewellery', icon: '💍' },
    { name: 'Books', icon: '📚' },
    { name: 'Sports', icon: '🚲' },
  ],
  location: [
    { name: 'Living room', icon: '🛋️' },
    { name: 'Kitchen', icon: '🍳' },
    { name: 'Bedroom', icon: '🛏️' },
    { name: 'Office', icon: '💻' },
    { name: 'Garage', icon: '🚗' },
    { name: 'Basement', icon: '📦' },
  ],
};

export const presetIconOf = (kind: GroupKind, name: string): string | null =>
  GROUP_PRESETS[kind].find((preset) => isSameName(preset.name, name))?.icon ?? null;

/** What the editor may offer for a name that fits none of the owner's categories. */
export const OFFERED_CATEGORIES = [
  ...GROUP_PRESETS.category.map(({ name }) => name),
  ...['Kitchen', 'Garden', 'Camping', 'Music', 'Toys', 'Vehicles', 'Decor', 'Lighting', 'Linens'],
  ...['Food', 'Health', 'Toiletries', 'Cleaning', 'Office', 'Baby', 'Pets', 'Travel', 'Crafts'],
  ...['Documents', 'Safety', 'Collectibles'],
];

export const SERIAL_NUMBER: Omit<PropertyDef, 'id'> = {
  name: 'Serial number',
  type: 'text',
  choices: [],
};

export const PROPERTY_PRESETS: Omit<PropertyDef, 'id'>[] = [
  SERIAL_NUMBER,
  { name: 'Model', type: 'text', choices: [] },
  { name: 'Condition', type: 'choice', choices: ['Mint', 'Good', 'Worn', 'Broken'] },
  { name: 'Year', type: 'number', choices: [] },
  { name: 'Insured', type: 'boolean', choices: [] },
  { name: 'Last serviced', type: 'date', choices: [] },
];

export const GROUP_ICONS = [
  ...new Set([...GROUP_PRESETS.category, ...GROUP_PRESETS.location].map(({ icon }) => icon)),
  ...['🏠', '🌳', '🎸', '🧸', '🎨', '🥫', '🗂️'],
];

export const DEFAULT_GROUP_ICON: Record<GroupKind, string> = { category: '🏷️', location: '📍' };
