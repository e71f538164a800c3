/** A word and the other ways to write it, for stored text and for what is typed. */
export function spellingsOf(word: string): string[] {
  // Short words would turn into others: poet into pot, 007 into 7.
  if (word.length < 6) return [word];
  const other = /^0\d{6,}$/.test(word)
    ? word.replace(/^0+(?=\d)/, '')
    : word.replace(/([aou])e(?=[a-z]{2}|[a-rt-z])/g, '$1');
  return other === word ? [word] : [word, other];
}

/** A singular's ending and its plural's, with what must come before them. */
type Inflection = readonly [stem: RegExp, singular: string, plural: string];

// The language of a word is not known, so an ending that would join unrelated words of another
// language (print and printer, pasta and paste) is left to corrections.
const INFLECTIONS: readonly Inflection[] = [
  [/^(..+[^s\d]|tv|cd|pc|lp)$/, '', 's'],
  [/(.[sxz]|[cs]h|..o|....[lrnd])$/, '', 'es'],
  [/.[^aeiou]$/, 'y', 'ies'],
  [/.[lra]$|oo$/, 'f', 'ves'],
  [/(kn|w|^l)i$/, 'fe', 'ves'],
  [/^$|wo$|...$/, 'man', 'men'],
  [/(^|[^l])$/, 'mouse', 'mice'],
  [/$/, 'foot', 'feet'],
  [/$/, 'tooth', 'teeth'],
  [/$/, 'goose', 'geese'],
  [/$/, 'child', 'children'],
  [/^$/, 'person', 'people'],
  [/^(cact|fung|styl|radi)$/, 'us', 'i'],
  [/..$/, 'z', 'ces'],
  [/(eau|eu|ou)$/, '', 'x'],
  [/...$/, 'al', 'aux'],
  [/...$/, 'ao', 'oes'],
  [/..[aeo]$/, 'l', 'is'],
  [/....$/, 'o', 'i'],
  [/....$/, 'e', 'i'],
  [/...[^t]$|..tt$/, 'a', 'e'],
  [/...[kg]$/, 'a', 'i'],
  [/...[^lrt]$/, 'a', 'y'],
  [/..(k|[dst]l)$/, 'o', 'a'],
  [/....$/, 'a', 'or'],
  [/..([aeiou]l|[^aeioul])$/, '', 'ar'],
  [/..[aiou][^l]?$/, '', 'lar'],
  [/..[eiou][^l]?$/, '', 'ler'],
  [/....e$|..e[lr]$/, '', 'n'],
  [/.....$|uhr$/, '', 'en'],
  [/(sch|uhl|uh|ank|opf|erat|zeug|piel|orb)$/, '', 'e'],
  [/(buch|tuch|bild|kleid|rad|brett|glas|blatt|schloss|armband)$/, '', 'er'],
  ...['', 'а', 'я', 'ь'].flatMap((singular) =>
    ['ы', 'и'].map((plural): Inflection => [/[а-я]{3}$/, singular, plural]),
  ),
  [/[а-я]{3}$/, 'о', 'а'],
];

// Arabic and Hebrew write "the" as a part of the word.
const WITH_ARTICLE = /^(?:ال(?=..)|ה(?=...))/;

/** The word without its article, or with one. */
function articleFormsOf(word: string): string[] {
  if (WITH_ARTICLE.test(word)) return [word.replace(WITH_ARTICLE, '')];
  if (/^[א-ת]{3}/.test(word)) return [`ה${word}`];
  return /^[ء-ي]{2}/.test(word) ? [`ال${word}`] : [];
}

/** The singulars that a word may be another form of, and the plurals that it may have. */
export function inflectionsOf(word: string): { singulars: string[]; plurals: string[] } {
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
}
