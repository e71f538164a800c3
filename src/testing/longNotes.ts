import { LIMITS } from '@/core/limits';

import type { Seed } from './fill';
import { seededRandom } from './random';

const VOCABULARY = 5000;

/** Items whose notes are near their limit, in made-up words that recur as a language's do. */
export function seedsWithLongNotes(count: number, seed: number): Seed[] {
  const { below, pick, pickSkewed } = seededRandom(seed);
  const syllable = (): string => pick([...'bdfgklmnprstv']) + pick([...'aeiou']);
  const words = Array.from({ length: VOCABULARY }, () =>
    Array.from({ length: 1 + below(4) }, syllable).join(''),
  );
  return Array.from({ length: count }, (_, index) => {
    let notes = '';
    while (notes.length < LIMITS.notesLength - 20) notes += `${pickSkewed(words)} `;
    return { name: `Annotated ${index + 1}`, notes: notes.trim() };
  });
}
