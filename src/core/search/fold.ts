import { toAsciiDigits } from '../numbers';

export const NOT_ASCII = /[^\t-~]/;

// Accents, the optional vowel marks of Hebrew and Arabic, the Indic nukta and invisible characters.
// The vowel signs of Indic scripts and Thai, and the voicing marks of kana, make other words.
const IGNORED =
  /[\u0300-\u036f\u1ab0-\u1aff\u1dc0-\u1dff\u20d0-\u20ff\ufe00-\ufe2f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed\u093c\u09bc\u0a3c\u0abc\u0b3c]|[\u0640\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Letters that Unicode does not take apart, each with what is typed in its place. */
const PLAIN_LETTERS = new Map(
  (
    "ßss æae œoe øo łl đd ðd þth ıi ħh ŧt ŋn ĸk əe ɛe ɔo ɓb ɗd ƙk ʼ' ʻ' ’' ‘' " +
    'ςσ ґг ךכ םמ ןנ ףפ ץצ ةه ىي یي کك ٱا ँं ⁄/ ×x ٫.'
  )
    .split(' ')
    .map((entry) => [entry.charAt(0), entry.slice(1)]),
);
const SPECIAL_LETTER = new RegExp(`[${[...PLAIN_LETTERS.keys()].join('')}]`, 'g');
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA = -0x60;
// Decomposed, these would add letters to the word before them, or cut it in two.
const SIGNS = /[™℠´]/g;
const MIXED_FRACTION = /(\d)(?=[¼-¾⅐-⅞])/g;

/** The one form in which text is compared, for stored text and for what is typed. */
export function fold(text: string): string {
  if (!NOT_ASCII.test(text)) return text.toLowerCase();
  return toAsciiDigits(text.replace(SIGNS, "'").replace(MIXED_FRACTION, '$1 '))
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS.get(letter) ?? letter)
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA))
    .normalize('NFC');
}

const SPELLED_OUT: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

/**
 * The folded text and, where it has umlauts, their two-letter spelling: kuhl and kuehl. Folding
 * "oe" itself to "o" would make a search for shoes find a shop.
 */
export function foldings(text: string): string[] {
  const plain = fold(text);
  if (!NOT_ASCII.test(text)) return [plain];
  const spelledOut = fold(
    text
      .normalize('NFC')
      .replace(/[äöüøå]/gi, (letter) => SPELLED_OUT[letter.toLowerCase()] ?? letter),
  );
  return spelledOut === plain ? [plain] : [plain, spelledOut];
}
