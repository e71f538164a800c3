import { choiceChanges, choicesFrom, distinctChoices } from '@/core/choices';
import { LIMITS } from '@/core/limits';
import type { PropertyDef } from '@/core/model';
import { parsePropertyValue, propertyValueToInput } from '@/core/properties';
import { rememberName, replaceChoices, replaceProperty } from '@/core/query/rewrite';
import { Refusal } from '@/core/refusal';
import { parseLine, sameNameKey } from '@/core/text';
import type { Writer } from '@/db/types';
import { organizeCopy } from '@/i18n/organize';
import {
  countClashes,
  deletePropertyRow,
  listHeldValues,
  listHolders,
  listProperties,
  moveValues,
  writeProperties,
  type HeldValue,
} from '@/repositories/properties';
import { indexItems } from '@/repositories/search/indexing';

import type { AppContext } from './context';
import { writeWithQueries, type QueryRewrite, type ViewHandling } from './queryRewrites';
import { requireFreeName, requireValid } from './validation';

export type PropertyInput = Pick<PropertyDef, 'name' | 'type'> & Partial<PropertyDef>;

/** What becomes of held values that no longer fit: another value, or null to clear them. */
export type ValueDecisions = ReadonlyMap<string, string | null>;

/** A value that no longer fits, or that fits only as `becomes`. */
export type ValueAtRisk = HeldValue & { becomes?: string };

/** Thrown, with nothing changed, until the owner has decided about each of `values`. */
export class ValuesAtRisk extends Refusal {
  constructor(readonly values: ValueAtRisk[]) {
    super(organizeCopy.valuesAtRisk.title);
  }
}

function requireChoices(typed: readonly string[]): string[] {
  const filled = typed.filter((text) => text.trim() !== '');
  if (filled.length === 0 || filled.length > LIMITS.choices) {
    throw new Refusal(organizeCopy.choiceCount(LIMITS.choices), 'choices');
  }
  return distinctChoices(
    filled.map((text) => requireValid(parseLine(text, LIMITS.labelLength), 'choices')),
  );
}

/** The choices to start with when a property of another type becomes a choice. */
export async function readChoicesInUse(
  { db, locale }: AppContext,
  property: PropertyDef,
): Promise<string[]> {
  const held = await db.read((sql) => listHeldValues(sql, property.id));
  return choicesFrom(
    held.map(({ value, count }) => ({
      value: propertyValueToInput(property, value, locale),
      count,
    })),
  );
}

/** Carries the values of `source` over to `target`, which may be its new definition. */
async function convertValues(
  { locale }: AppContext,
  sql: Writer,
  source: PropertyDef,
  target: PropertyDef,
  decisions: ValueDecisions,
): Promise<QueryRewrite> {
  const replacements = new Map<string, string>();
  const held = await listHeldValues(sql, source.id);
  const renamed = choiceChanges(source.choices, target.choices);
  const choiceKeys = new Set(target.choices.map(sameNameKey));
  for (const value of [...source.choices, ...held.map((entry) => entry.value)]) {
    const text =
      (decisions.has(value) ? decisions : renamed).get(value) ??
      propertyValueToInput(source, value, locale);
    // Thousands of serial numbers would otherwise each be tried against every choice.
    if (target.type === 'choice' && !choiceKeys.has(sameNameKey(text))) continue;
    const parsed = parsePropertyValue(target, text, locale);
    if (parsed.ok) replacements.set(value, parsed.value);
  }
  const atRisk = held.flatMap((entry): ValueAtRisk[] => {
    const stored = replacements.get(entry.value);
    if (stored === undefined) return decisions.get(entry.value) === null ? [] : [entry];
    // As a number, the code 00123 or the version 1.10 would no longer be what was typed.
    const becomes = propertyValueToInput(target, stored, locale);
    const isReworded =
      Boolean(renamed.get(entry.value)) ||
      (target.type === 'number' && source.type !== 'number' && becomes !== entry.value);
    return isReworded && !decisions.has(entry.value) ? [{ ...entry, becomes }] : [];
  });
  if (atRisk.length > 0) throw new ValuesAtRisk(atRisk);

  const holders = await listHolders(sql, source.id);
  await moveValues(sql, source.id, target, replacements);
  await indexItems(sql, holders, ['codes']);
  return (query) =>
    replaceProperty(replaceChoices(query, source.id, replacements), source.id, target.id);
}

/** Creates a property, or changes the one with `input.id`. Gives its id. */
export function saveProperty(
  context: AppContext,
  input: PropertyInput,
  decisions: ValueDecisions = new Map(),
): Promise<string> {
  return writeWithQueries(context, async (sql, follow) => {
    const { id = context.newId(), type, choices = [] } = input;
    const properties = await listProperties(sql);
    const before = properties.find((property) => property.id === id);
    const others = properties.filter((property) => property !== before);
    const property = {
      id,
      type,
      name: requireFreeName(input.name, others),
      choices: type === 'choice' ? requireChoices(choices) : [],
    };
    await writeProperties(sql, [property]);
    if (before) await follow(await convertValues(context, sql, before, property, decisions));
    return id;
  });
}

/** Deletes a property. Its values go to `successorId`, or are cleared. */
export function deleteProperty(
  context: AppContext,
  id: string,
  successorId: string | null,
  views: ViewHandling = 'follow',
): Promise<void> {
  return writeWithQueries(context, async (sql, follow) => {
    const properties = await listProperties(sql);
    const source = properties.find((property) => property.id === id);
    if (!source) return;
    if (successorId !== null) {
      const target = properties.find((other) => other.id === successorId && other !== source);
      if (target?.type !== source.type) throw new Refusal(organizeCopy.successorGone);
      const clashes = await countClashes(sql, id, target.id);
      if (clashes > 0) throw new Refusal(organizeCopy.valuesClash(clashes, target.name));
      const choices =
        target.type === 'choice' ? requireChoices([...target.choices, ...source.choices]) : [];
      await writeProperties(sql, [{ ...target, choices }]);
      const rewrite = await convertValues(context, sql, source, { ...target, choices }, new Map());
      if (views === 'follow') await follow(rewrite);
    }
    const holders = await listHolders(sql, id);
    await deletePropertyRow(sql, id);
    await indexItems(sql, holders, ['codes']);
    await follow((query) => rememberName(query, source));
  });
}
