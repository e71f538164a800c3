import { fold } from '../../search/fold';

export interface Token {
  /** Folded, and without apostrophes. */
  word: string;
  /** Offsets into the text. */
  start: number;
  end: number;
  /** It belongs to a thing's name, whatever the grammar makes of it elsewhere. */
  isInName?: boolean;
}

const LETTERS = '[\\p{L}\\p{M}\\p{N}]+';
const TOKEN = new RegExp(
  [
    '[<>]=?|[≤≥+&=\\p{Sc}\\p{So}]',
    '\\d{4}-[01]\\d(?:-[0-3]\\d)?(?!\\d)',
    '(?:[oO]ver|[uU]nder)(?=\\d)',
    `${LETTERS}(?:(?:['’]|(?<=\\d)[.,/](?=\\d))${LETTERS})*`,
    // A dash is a word only between numbers, where it means "to".
    '(?<=\\dk? ?)[-–](?= ?[\\d\\p{Sc}])',
  ].join('|'),
  'gu',
);

export function tokensOf(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN), ({ 0: typed, index }) => ({
    word: fold(typed).replace(/'/g, ''),
    start: index,
    end: index + typed.length,
  }));
}

interface Step {
  words: string[];
  optional: boolean;
}

const compiled = new Map<string, Map<string, Step[][]>>();

/** What may follow each first word of a list of phrases, written as english.ts describes. */
function compile(phrases: string): Map<string, Step[][]> {
  const endings = new Map<string, Step[][]>();
  for (const phrase of phrases.split(',')) {
    const [first, ...rest] = (phrase.match(/\S+/g) ?? []).map((step) => ({
      words: step.replace('?', '').split('|'),
      optional: step.endsWith('?'),
    }));
    for (const word of first?.words ?? []) endings.set(word, [...(endings.get(word) ?? []), rest]);
  }
  compiled.set(phrases, endings);
  return endings;
}

/** A place among tokens. Each method moves past what it recognises, or else stays where it is. */
export class Cursor {
  at = 0;

  constructor(readonly tokens: readonly Token[]) {}

  /** Empty at the end. */
  get word(): string {
    return this.tokens[this.at]?.word ?? '';
  }

  /** Where the longest of the phrases ends that begins here. */
  endOf(phrases: string): number {
    let longest = this.at;
    for (const steps of (compiled.get(phrases) ?? compile(phrases)).get(this.word) ?? []) {
      let end = this.at + 1;
      const fits = steps.every(({ words, optional }) => {
        const isThere = words.includes(this.tokens[end]?.word ?? '');
        if (isThere) end += 1;
        return isThere || optional;
      });
      if (fits) longest = Math.max(longest, end);
    }
    return longest;
  }

  sees(phrases: string): boolean {
    return this.endOf(phrases) > this.at;
  }

  take(phrases: string): boolean {
    const start = this.at;
    this.at = this.endOf(phrases);
    return this.at > start;
  }

  /** The key of the longest phrase in a table; among equals, the first. */
  choose<Table extends Record<string, string>>(
    table: Table,
  ): `${Exclude<keyof Table, symbol>}` | null {
    let chosen: string | null = null;
    let longest = this.at;
    for (const key in table) {
      const end = this.endOf(table[key] ?? '');
      if (end > longest) [chosen, longest] = [key, end];
    }
    this.at = longest;
    return chosen as `${Exclude<keyof Table, symbol>}` | null;
  }

  match(pattern: RegExp): RegExpExecArray | null {
    const found = pattern.exec(this.word);
    if (found) this.at += 1;
    return found;
  }

  /** The result of the rule that reads furthest; among equals, the first. */
  longest<T>(...rules: (() => T | null | false | undefined)[]): T | null {
    const start = this.at;
    let best: T | null = null;
    let end = start;
    for (const rule of rules) {
      const result = rule();
      if (result && this.at > end) [best, end] = [result, this.at];
      this.at = start;
    }
    this.at = end;
    return best;
  }
}
