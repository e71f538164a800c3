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

import { useDraftedState } from '../../drafts/useDraftedState';

/** In a browser that has lost its connection before this loads, every title stays plain. */
const loadReader = (): Promise<typeof readSentence> =>
  import('@/core/reminders/sentence').then(
    (sentences) => sentences.readSentence,
    () => () => null,
  );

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
  useEffect(() => void loadReader(), []);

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
      void titleReader().then((read) => setDraft((current) => followTitle(current, read)));
    },
    undo: () => setDraft(undoReading),
    settled: async () => followTitle(draft, await titleReader()),
  };
}
