import { LIMITS } from './limits';
import { sortByName } from './sortKey';
import { cleanLine, parseLine, sameNameKey } from './text';

/** Each name once, as it was first spelled, and without empty lines. */
export function distinctChoices(typed: readonly string[]): string[] {
  const choices = new Map<string, string>();
  for (const text of typed) {
    const key = sameNameKey(text);
    if (key !== '' && !choices.has(key)) choices.set(key, cleanLine(text));
  }
  return [...choices.values()];
}

/** The most used of these values that fit as choices, in natural order. */
export function choicesFrom(held: readonly { value: string; count: number }[]): string[] {
  const fitting = held
    .filter(({ value }) => parseLine(value, LIMITS.labelLength).ok)
    .sort((a, b) => b.count - a.count)
    .map(({ value }) => value);
  return sortByName(distinctChoices(fitting).slice(0, LIMITS.choices), (choice) => choice);
}

/** The runs of lines that `others` lacks, each under the line before it. */
function runsMissingFrom(
  others: readonly string[],
  lines: readonly string[],
): Map<string, string[]> {
  const shared = new Set(others.map(sameNameKey));
  const runs = new Map<string, string[]>();
  let above = '';
  for (const line of distinctChoices(lines)) {
    if (shared.has(sameNameKey(line))) above = sameNameKey(line);
    else runs.set(above, [...(runs.get(above) ?? []), line]);
  }
  return runs;
}

/**
 * What became of each choice that is gone: its new name, or null if it was removed. Lines are
 * renamed where as many new ones stand in their place.
 */
export function choiceChanges(
  before: readonly string[],
  after: readonly string[],
): Map<string, string | null> {
  const added = runsMissingFrom(before, after);
  return new Map(
    [...runsMissingFrom(after, before)].flatMap(([above, gone]) => {
      const heirs = added.get(above)?.length === gone.length ? added.get(above) : undefined;
      return gone.map((choice, index) => [choice, heirs?.[index] ?? null] as const);
    }),
  );
}
