import { withKinds } from './lexicon/lookup';
import { mentionsInName } from './lexicon/mentions';
import { keyOf, mainSenseOf, type Name, type Thing } from './lexicon/source';

/** Held by what is called by this name at its head. The plural's term sorts right after it. */
export const headTerm = ({ key }: Name, isPlural: boolean): string =>
  isPlural ? `#${key}+` : `#${key}`;
/** Held by what has any name of the thing, anywhere in its own. */
export const mentionTerm = ({ id }: Thing): string => `%${id}`;
/** Held by items that are the thing or a kind of it. That of rare kinds sorts right after it. */
export const kindTerm = ({ id }: Thing, isRare = false): string =>
  `$${keyOf(id)}${isRare ? '+' : ''}`;

/** Everyday things have several names, or kinds of their own. */
const isRare = ({ names, hasMembers }: Thing): boolean => names.length === 1 && !hasMembers;

const kindTermsByName = new Map<Name, string[]>();

function kindTermsOf(name: Name): string[] {
  let terms = kindTermsByName.get(name);
  if (!terms) {
    const main = mainSenseOf(name);
    const kinds = withKinds((main ? [main] : name.things).flatMap((thing) => thing.kinds));
    terms = [
      ...name.things.map((thing) => kindTerm(thing)),
      ...kinds.map((kind) => kindTerm(kind, name.things.every(isRare))),
    ];
    kindTermsByName.set(name, terms);
  }
  return terms;
}

/** The terms for what a name means. A category or location is no kind of anything. */
export function meaningTerms(text: string, isItem: boolean): string[] {
  const terms: string[] = [];
  for (const { name, isPlural, isHead, isInner } of mentionsInName(text)) {
    const main = mainSenseOf(name);
    if (main && main.names.length > 1) terms.push(mentionTerm(main));
    if (isHead) terms.push(headTerm(name, isPlural));
    if (isHead && isItem && !isInner) terms.push(...kindTermsOf(name));
  }
  return terms;
}
