import { LIMITS } from '../../limits';
import { parseNumber, type NumberMarks } from '../../numbers';
import { AMOUNTS, GLUE, MULTIPLES, NUMBER_WORDS, TIMES, UNITS, VAGUE_COUNTS } from './english';
import type { Cursor } from './tokens';

export interface AmountRange {
  min: number | null;
  max: number | null;
  /** It may as well be part of a name: "18-55", "$10 gift card". */
  isBare: boolean;
  /** It follows "for", as a price does. */
  isPaid?: boolean;
}

interface Sum {
  size: number;
  hasCurrency: boolean;
}

/** "Two thousand five hundred", "a grand". */
export function readSpelledNumber(cursor: Cursor): number | null {
  return cursor.longest(() => {
    const hasArticle = cursor.take(VAGUE_COUNTS[1]);
    let [thousands, rest] = [0, 0];
    for (;;) {
      const small = NUMBER_WORDS.get(cursor.word);
      if (small) cursor.at += 1;
      const multiple = small || !(rest || hasArticle) ? 0 : Number(cursor.choose(MULTIPLES));
      if (small) rest += small;
      else if (multiple === 100) rest = (rest || 1) * multiple;
      else if (multiple) [thousands, rest] = [thousands + (rest || 1) * multiple, 0];
      else return thousands + rest;
    }
  });
}

const takeCurrency = (cursor: Cursor): boolean =>
  cursor.match(/^\p{Sc}$/u) !== null || cursor.take(AMOUNTS.currency);

/** "1,500", "1 500", "1.5k", "200usd". */
function readFigure(cursor: Cursor, marks: NumberMarks): number | null {
  const [, digits, suffix] = cursor.match(/^(\d[\d.,]*)(k|usd|eur|gbp|kr|chf)?$/) ?? [];
  if (!digits) return null;
  const group = digits.length <= 3 && !suffix ? cursor.match(/^\d{3}([.,]\d\d)?$/)?.[0] : '';
  const parsed = parseNumber(digits + (group ?? ''), marks);
  const multiple = suffix === 'k' ? 1000 : Number(cursor.choose(MULTIPLES) ?? 1);
  return parsed.ok ? Number(parsed.value) * multiple : null;
}

function readSum(cursor: Cursor, marks: NumberMarks): Sum | null {
  return cursor.longest(() => {
    const signed = takeCurrency(cursor);
    const size = /^\d/.test(cursor.word) ? readFigure(cursor, marks) : readSpelledNumber(cursor);
    const isMeasure = cursor.sees(AMOUNTS.measure) || cursor.choose(UNITS) !== null;
    if (size === null || size > LIMITS.amountMinor || isMeasure) return null;
    const named = signed ? cursor.take(AMOUNTS.currency) : takeCurrency(cursor);
    return { size, hasCurrency: signed || named };
  });
}

const AROUND = 0.1;

/** "Over 100", "$50 or less", "between 700 and 1,000". Both ends count, as in the filter sheet. */
export function readAmountRange(cursor: Cursor, marks: NumberMarks): AmountRange | null {
  const sum = (): Sum | null => readSum(cursor, marks);
  const bound = (): Sum | null => {
    cursor.take(TIMES.article);
    return sum();
  };
  const from = (end: Sum | null) => end && { min: end.size, max: null, isBare: false };
  const upTo = (end: Sum | null) => end && { min: null, max: end.size, isBare: false };

  function spread(): AmountRange | null {
    const isLed = cursor.take(AMOUNTS.between);
    const first = sum();
    const second = first && (cursor.take(AMOUNTS.to) || (isLed && cursor.take(GLUE.and))) && sum();
    if (!first || !second) return null;
    const isBare = !isLed && !first.hasCurrency && !second.hasCurrency;
    const sizes = [first.size, second.size];
    return { min: Math.min(...sizes), max: Math.max(...sizes), isBare };
  }

  function single(): AmountRange | null {
    const margin = cursor.take(AMOUNTS.around) ? AROUND : 0;
    const only = sum();
    if (!only) return null;
    // In "100 and under 500" the bound belongs to the second sum.
    const open = cursor.longest<AmountRange>(
      () => cursor.take(AMOUNTS.orMore) && !sum() && from(only),
      () => cursor.take(AMOUNTS.orLess) && !sum() && upTo(only),
    );
    const isBare = margin === 0;
    return open ?? { min: only.size * (1 - margin), max: only.size * (1 + margin), isBare };
  }

  const isPaid = cursor.take(AMOUNTS.paidFor);
  const range = cursor.longest<AmountRange>(
    spread,
    () => cursor.take(AMOUNTS.more) && from(bound()),
    () => cursor.take(AMOUNTS.less) && upTo(bound()),
    single,
  );
  return range && { ...range, isPaid };
}
