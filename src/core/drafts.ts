export type DraftForm = 'item' | 'reminder';

/** What was entered in a form and not yet saved. */
export interface Draft {
  id: string;
  form: DraftForm;
  /** What was being edited. Null for something new. */
  recordId: string | null;
  name: string;
  /** The stored files that its fields name. */
  paths: string[];
  /** Without `from` in a draft of something new. */
  fields: Record<string, { from?: unknown; to?: unknown }>;
}

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;
const isList = (value: unknown): value is unknown[] => Array.isArray(value);

function isSame(a: unknown, b: unknown): boolean {
  if (a === b || !isObject(a) || !isObject(b)) return a === b;
  return Object.keys({ ...a, ...b }).every((key) => isSame(a[key], b[key]));
}

const isAmong = (list: unknown[], value: unknown): boolean =>
  list.some((each) => isSame(each, value));

export function changedFields<State extends object>(
  start: Partial<State>,
  state: State,
): Draft['fields'] {
  return Object.fromEntries(
    Object.entries(state).flatMap(([key, to]: [string, unknown]) => {
      const from = start[key as keyof State];
      return isSame(from, to) ? [] : [[key, { from, to }]];
    }),
  );
}

/** Within lists and records too, such as photos and property values, it keeps what was stored since. */
function withChange(stored: unknown, from: unknown, to: unknown): unknown {
  if (isSame(stored, from)) return to;
  if (isList(stored) && isList(from) && isList(to)) {
    return [
      ...to.filter((each) => isAmong(stored, each) || !isAmong(from, each)),
      ...stored.filter((each) => !isAmong(from, each) && !isAmong(to, each)),
    ];
  }
  const areRecords = isObject(stored) && isObject(from) && isObject(to);
  return areRecords ? withFields(stored, changedFields(from, to)) : to;
}

/** A field that the draft lacks, such as one added since, keeps its value in `start`. */
export function withFields<State extends object>(start: State, fields: Draft['fields']): State {
  const changed = Object.entries(fields).map(
    ([key, { from, to }]) => [key, withChange(start[key as keyof State], from, to)] as const,
  );
  return { ...start, ...Object.fromEntries(changed) };
}
