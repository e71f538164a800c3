import { isbn13Of } from '../barcode';
import { keepingLatest } from './keepingLatest';

/** A word and the other ways to write it, for stored text and for what is typed. */
export function spellingsOf(word: string): string[] {
  // Short words would turn into others: poet into pot, 007 into 7.
  if (word.length < 6) return [word];
  const other = /^0\d{6,}$/.test(word)
    ? word.replace(/^0+(?=\d)/, '')
    : word.replace(/([aou])e(?=[a-z]{2}|[a-rt-z])/g, '$1');
  const spellings = other === word ? [word] : [word, other];
  const isbn = word.length === 10 && isbn13Of(word);
  return isbn ? [...spellings, isbn] : spellings;
}

/** A singular's ending and its plural's, with what must come before them. */
type Inflection = readonly [stem: RegExp, singular: string, plural: string];

// The language of a word is not known, so an ending that would join unrelated words of another
// language (print and printer, pasta and paste) is left to corrections.
const INFLECTIONS: readonly Inflection[] = [
  [/^(..+[^s\d]|tv|cd|pc|lp)$/, '', 's'], // English, French, Spanish: lamp, lamps
  [/(.[sxz]|[cs]h|..o|....[lrnd])$/, '', 'es'], // English, Spanish: box, boxes; motor, motores
  [/.[^aeiou]$/, 'y', 'ies'], // English: battery, batteries
  [/.[lra]$|oo$/, 'f', 'ves'], // English: shelf, shelves
  [/(kn|w|^l)i$/, 'fe', 'ves'], // English: knife, knives
  [/^$|wo$|...$/, 'man', 'men'], // English: snowman, snowmen
  [/(^|[^l])$/, 'mouse', 'mice'], // English: mouse, mice
  [/$/, 'foot', 'feet'], // English: foot, feet
  [/$/, 'tooth', 'teeth'], // English: tooth, teeth
  [/$/, 'goose', 'geese'], // English: goose, geese
  [/$/, 'child', 'children'], // English: child, children
  [/^$/, 'person', 'people'], // English: person, people
  [/^(cact|fung|styl|radi)$/, 'us', 'i'], // English, from Latin: cactus, cacti
  [/..$/, 'z', 'ces'], // Spanish: lápiz, lápices
  [/(eau|eu|ou)$/, '', 'x'], // French: couteau, couteaux
  [/...$/, 'al', 'aux'], // French: journal, journaux
  [/...$/, 'ao', 'oes'], // Portuguese: botão, botões
  [/..[aeo]$/, 'l', 'is'], // Portuguese: papel, papéis
  [/....$/, 'o', 'i'], // Italian: cuscino, cuscini
  [/....$/, 'e', 'i'], // Italian: bicchiere, bicchieri
  [/...[^t]$|..tt$/, 'a', 'e'], // Italian: forchetta, forchette
  [/...[kg]$/, 'a', 'i'], // Polish: poduszka, poduszki
  [/...[^lrt]$/, 'a', 'y'], // Polish: lampa, lampy
  [/..(k|[dst]l)$/, 'o', 'a'], // Polish: krzesło, krzesła
  [/....$/, 'a', 'or'], // Swedish: lampa, lampor
  [/..([aeiou]l|[^aeioul])$/, '', 'ar'], // Swedish: kniv, knivar
  [/..[aiou][^l]?$/, '', 'lar'], // Turkish: tabak, tabaklar
  [/..[eiou][^l]?$/, '', 'ler'], // Turkish: kalem, kalemler
  [/....e$|..e[lr]$/, '', 'n'], // German: Lampe, Lampen; Gabel, Gabeln
  [/.....$|uhr$/, '', 'en'], // German: Rechnung, Rechnungen; Uhr, Uhren
  [/(sch|uhl|uh|ank|opf|erat|zeug|piel|orb)$/, '', 'e'], // German: Tisch, Tische
  [/(buch|tuch|bild|kleid|rad|brett|glas|blatt|schloss|armband)$/, '', 'er'], // German: Buch, Bücher
  // Russian: стол, столы; лампа, лампы; кастрюля, кастрюли; дверь, двери
  ...['', 'а', 'я', 'ь'].flatMap((singular) =>
    ['ы', 'и'].map((plural): Inflection => [/[а-я]{3}$/, singular, plural]),
  ),
  [/[а-я]{3}$/, 'о', 'а'], // Russian: кресло, кресла
];

// Arabic and Hebrew write "the" as a part of the word: غسالة, الغسالة; גדול, הגדול.
const WITH_ARTICLE = /^(?:ال(?=..)|ה(?=...))/;

/** The word without its article, or with one. */
function articleFormsOf(word: string): string[] {
  if (WITH_ARTICLE.test(word)) return [word.replace(WITH_ARTICLE, '')];
  if (/^[א-ת]{3}/.test(word)) return [`ה${word}`];
  return /^[ء-ي]{2}/.test(word) ? [`ال${word}`] : [];
}

/** The singulars that a word may be another form of, and the plurals that it may have. */
export const inflectionsOf = keepingLatest(
  (word): Record<'singulars' | 'plurals', readonly string[]> => {
    const singulars = articleFormsOf(word);
    const plurals: string[] = [];
    for (const { 0: stem, 1: singular, 2: plural } of INFLECTIONS) {
      if (word.endsWith(plural)) {
        const rest = word.slice(0, -plural.length);
        if (stem.test(rest)) singulars.push(rest + singular);
      }
      if (word.endsWith(singular)) {
        const rest = word.slice(0, word.length - singular.length);
        if (stem.test(rest)) plurals.push(rest + plural);
      }
    }
    return { singulars, plurals };
  },
);
