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
  fields: Record<string, unknown>;
}

export function changedFields<State extends object>(
  start: Partial<State>,
  state: State,
): Draft['fields'] {
  return Object.fromEntries(
    Object.entries(state).filter(
      ([key, value]) => JSON.stringify(value) !== JSON.stringify(start[key as keyof State]),
    ),
  );
}

/** A field that the draft lacks, such as one added since, keeps its value in `start`. */
export function withFields<State extends object>(start: State, fields: Draft['fields']): State {
  return { ...start, ...fields };
}
