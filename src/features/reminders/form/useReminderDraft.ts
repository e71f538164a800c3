import { useEffect, useState } from 'react';

import {
  draftOf,
  followTitle,
  undoReading,
  type Reading,
  type ReminderDraft,
} from '@/core/reminders/draft';
import { blankReminderInput, inputOf, type ReminderInput } from '@/core/reminders/input';
import type { Reminder } from '@/core/reminders/model';
import type { readSentence } from '@/core/reminders/sentence';
import { useApp } from '@/hooks/useApp';
import { showError } from '@/ui/toast';

import { useDraftedState } from '../../drafts/useDraftedState';

const loadReader = async (): Promise<typeof readSentence> =>
  (await import('@/core/reminders/sentence')).readSentence;

interface DraftState {
  draft: ReminderDraft;
  unsaved: boolean;
  change: (changes: Partial<ReminderInput>) => void;
  undo: () => void;
  /** The draft once its title has been read, which a quick Save may come before. */
  settled: () => Promise<ReminderDraft>;
}

export function useReminderDraft(before: Reminder | null, itemId: string | null): DraftState {
  const { clock, locale } = useApp();
  const [start] = useState(() =>
    draftOf(before ? inputOf(before) : { ...blankReminderInput(clock.now()), itemId }),
  );
  const {
    state: draft,
    setState: setDraft,
    unsaved,
  } = useDraftedState({
    form: 'reminder',
    recordId: before?.id ?? null,
    start,
    nameOf: ({ title }) => title,
  });
  useEffect(() => void loadReader().catch(showError), []);

  async function titleReader(): Promise<(title: string) => Reading | null> {
    const read = await loadReader();
    return (title) => read(title, clock.now(), locale);
  }

  return {
    draft,
    unsaved,
    change(changes) {
      setDraft((current) => ({ ...current, ...changes }));
      if (changes.title === undefined) return;
      titleReader().then((read) => setDraft((current) => followTitle(current, read)), showError);
    },
    undo: () => setDraft(undoReading),
    settled: async () => followTitle(draft, await titleReader()),
  };
}
