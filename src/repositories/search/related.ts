import { isVague, kindsUsedFor } from '@/core/search/lexicon/areas';
import { headOf, type Mention } from '@/core/search/lexicon/mentions';
import { kindRanges, neighbourRanges } from '@/core/search/meaningProbes';
import { cheaperThan, COST } from '@/core/search/postings';
import { probesOf } from '@/core/search/ranges';
import { holdingAll, holdingFirst, type Holders, type Rule } from '@/core/search/ranking';
import { mentionsOf, type TypedWord } from '@/core/search/typed';
import type { Reader } from '@/db/types';

import { lookUp } from './lookup';

/** The items that the lexicon relates to what was typed. */
export interface Relatives {
  head: Pick<Mention, 'first' | 'last'>;
  /** Those that match once each typed name or field of use stands for all of its kind. */
  ofKind: Rule;
  /** Those of the head noun's kind, whatever else they hold. */
  ofHeadKind: Rule;
  /** The head noun's neighbours that hold the other words. */
  near: Rule;
  /** All of its neighbours. */
  nearHead: Rule;
}

export async function readRelatives(
  sql: Reader,
  words: readonly TypedWord[],
  holders: readonly Holders[],
): Promise<Relatives | null> {
  const last = words.length - 1;
  const mentions = mentionsOf(words).filter(({ isInner }) => !isInner);
  const named = headOf(mentions);
  const isKnownPhrase = named?.last === last && named.first < last;
  const endsVaguely = last > 0 && !isKnownPhrase && isVague(words[last]?.text ?? '');
  const head = endsVaguely ? { first: last, last } : named;
  if (!head) return null;

  const use = head.first - 1;
  const kinds = await lookUp(
    sql,
    [
      ...mentions
        .filter(({ name, isHead }) => isHead || !name.isQuality)
        .flatMap(({ name, first, last: end }) => probesOf(kindRanges(name.things), first, end)),
      ...(use < 0 ? [] : probesOf(kindRanges(kindsUsedFor(words[use]?.text ?? '')), use)),
      ...(named === head ? probesOf(neighbourRanges(named.name), words.length) : []),
    ],
    words.length + 1,
  );
  // By their own names: not all that is filed under Furniture is near a bed.
  const neighbours = cheaperThan(kinds.pop() ?? [], COST.field);
  const widened = holders.map((lists, index) => lists.concat(kinds[index] ?? []));
  if (endsVaguely) {
    // Anything is "stuff", but only what is used for painting is a painting "tool".
    const meant = (named?.last === last ? kinds : widened)[use] ?? [];
    widened[last]?.push(...meant.map((list) => ({ ...list, cost: COST.otherName })));
  }
  const modifiers = widened.filter((_, index) => index < head.first || index > head.last);
  return {
    head,
    ofKind: holdingAll(widened),
    ofHeadKind: holdingFirst([kinds[head.last] ?? []], modifiers),
    near: holdingAll([neighbours, ...modifiers]),
    nearHead: holdingFirst([neighbours], modifiers),
  };
}
