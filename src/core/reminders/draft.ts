import type { ReminderInput } from './input';

/** What a title that is typed as a sentence says. */
export interface Reading {
  /** Without its time words. */
  title: string;
  timeWords: string;
  fields: Partial<ReminderInput>;
}

/** The state of the reminder form, as plain JSON. Its title is as typed, time words included. */
export interface ReminderDraft extends ReminderInput {
  understood: (Omit<Reading, 'fields'> & { replaced: Partial<ReminderInput> }) | null;
  /** A title whose time words the owner means as plain words. */
  literal: string;
}

export const draftOf = (input: ReminderInput): ReminderDraft => ({
  ...input,
  understood: null,
  literal: input.title,
});

/** Fills the form from its title. Fields changed by hand stay until the time words change. */
export function followTitle(
  draft: ReminderDraft,
  read: (title: string) => Reading | null,
): ReminderDraft {
  const { understood } = draft;
  const reading = read(draft.title);
  if (understood && understood.timeWords === reading?.timeWords) {
    return { ...draft, understood: { ...understood, title: reading.title } };
  }
  const plain = understood ? { ...draft, ...understood.replaced, understood: null } : draft;
  if (!reading || reading.timeWords === read(draft.literal)?.timeWords) return plain;
  const { fields, ...words } = reading;
  const replaced = Object.fromEntries(Object.entries(plain).filter(([field]) => field in fields));
  return { ...plain, ...fields, understood: { ...words, replaced } };
}

/** Takes the title as it is typed, and puts back what it had replaced. */
export const undoReading = (draft: ReminderDraft): ReminderDraft =>
  draftOf({ ...draft, ...draft.understood?.replaced });

export const inputToSave = ({
  understood,
  literal: _,
  ...input
}: ReminderDraft): ReminderInput => ({
  ...input,
  title: understood?.title ?? input.title,
});
