import { fallsUnder, isEverydayWord, isListed, LANGUAGE, nameByKey, nameOfWord } from './lookup';

export const SHORTEST_PART = 3;

function isCompound(front: string, end: string): boolean {
  const word = front + end;
  const [whole, part] = [nameOfWord(word), nameOfWord(end)];
  if (whole && part && fallsUnder(whole, part)) return true;
  if (front.length < SHORTEST_PART) return false;
  if (LANGUAGE.fronts.includes(front)) return true;
  // Two short words meet by chance: car-pet.
  if (word.length < (word.endsWith('s') ? 8 : 7)) return false;
  const affix = LANGUAGE.affix.exec(word)?.[0];
  if (affix) return affix !== end && nameByKey(front) !== undefined;
  if (isListed(front)) return true;
  // The front may be a word of another language: Gummi-hammer.
  return !isEverydayWord(word) && word.length > 8 && Math.min(front.length, end.length) > 3;
}

/** The everyday word that a real compound ends in: the saw of chainsaw, but no oven in woven. */
export function lastPartOf(word: string): string | null {
  for (let cut = 1; cut <= word.length - SHORTEST_PART; cut += 1) {
    const end = word.slice(cut);
    if (isEverydayWord(end) && isCompound(word.slice(0, cut), end)) return end;
  }
  return null;
}
