import { BATHROOM } from './bathroom';
import { ELECTRONICS } from './electronics';
import { GARDEN } from './garden';
import { KITCHEN } from './kitchen';
import { LEISURE } from './leisure';
import { LIVING_ROOM } from './livingRoom';
import { PANTRY } from './pantry';
import { WARDROBE } from './wardrobe';
import { WORKSHOP } from './workshop';

export const ROOMS = [
  LIVING_ROOM,
  KITCHEN,
  PANTRY,
  ELECTRONICS,
  WARDROBE,
  BATHROOM,
  WORKSHOP,
  GARDEN,
  LEISURE,
];
