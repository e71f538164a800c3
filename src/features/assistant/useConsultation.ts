import { useEffect, useRef, useState } from 'react';

import {
  AnswerLost,
  askAssistant,
  InquiryClosed,
  sendInquiry,
  type Inquiry,
} from '@/actions/assistant/ask';
import { isSameErrand, type Errand } from '@/actions/assistant/evidence';
import type { Answer } from '@/core/assist/wire';
import type { ItemEntry } from '@/core/itemEntry';
import { useAction } from '@/hooks/useAction';
import { useApp } from '@/hooks/useApp';
import { useClock } from '@/hooks/useClock';
import { assistantCopy } from '@/i18n/assistant';
import { commonCopy } from '@/i18n/common';
import { confirm, confirmDiscard } from '@/ui/confirm';

export interface Review {
  errand: Errand;
  answer: Answer;
  /** The labels of the proposals that were accepted. */
  accepted: readonly string[];
}

/** An editor's dealings with the assistant, from the tap to the end of the review. */
export interface Consultation {
  /** The errand whose call is under way. */
  calling?: Errand;
  review?: Review;
  /** The latest inquiry whose answer never came, and which can still be sent again. */
  lost?: Inquiry;
  ask: (errand: Errand, entry: ItemEntry) => void;
  askAgain: (inquiry: Inquiry) => void;
  noteAccepted: (labels: readonly string[]) => void;
  endReview: () => void;
  /** For the next item. */
  reset: () => void;
  /** True while leaving would waste a credit. */
  isAtStake: boolean;
  confirmLeave: (unsaved: boolean) => Promise<boolean>;
  confirmSave: () => Promise<boolean>;
}

export function useConsultation(): Consultation {
  const app = useApp();
  const { run } = useAction();
  const running = useRef<AbortController>(null);
  const [calling, setCalling] = useState<Errand>();
  const [review, setReview] = useState<Review>();
  /** At most one for each errand, the latest first. */
  const [lost, setLost] = useState<readonly Inquiry[]>([]);
  const repeatable = useClock((now) => lost.findIndex(({ lapsesAt }) => now < lapsesAt));
  useEffect(() => () => running.current?.abort(), []);

  async function call(
    errand: Errand,
    send: (signal: AbortSignal) => Promise<Answer>,
  ): Promise<void> {
    const { signal } = (running.current = new AbortController());
    const others = lost.filter((inquiry) => !isSameErrand(errand, inquiry.errand));
    setCalling(errand);
    try {
      const answer = await send(signal);
      if (signal.aborted) return;
      setReview({ errand, answer, accepted: [] });
      setLost(others);
    } catch (error) {
      if (signal.aborted) return;
      if (error instanceof AnswerLost) setLost([error.inquiry, ...others]);
      if (error instanceof InquiryClosed) setLost(others);
      throw error;
    } finally {
      setCalling(undefined);
    }
  }

  const isAtStake = calling !== undefined || review?.accepted.length === 0;
  const { leaving } = assistantCopy;
  const { title, message } = calling ? leaving.calling : leaving.unreviewed;
  const question = { title, message, cancel: commonCopy.discard.cancel };
  return {
    calling,
    review,
    lost: lost[repeatable],
    ask(errand, entry) {
      const earlier = lost.find((inquiry) => isSameErrand(errand, inquiry.errand));
      void run(() =>
        call(errand, (signal) => askAssistant(app, errand, entry, { lost: earlier, signal })),
      );
    },
    askAgain: (inquiry) =>
      void run(() => call(inquiry.errand, (signal) => sendInquiry(app, inquiry, signal))),
    noteAccepted: (labels) =>
      setReview((open) => open && { ...open, accepted: [...open.accepted, ...labels] }),
    endReview: () => setReview(undefined),
    reset() {
      running.current?.abort();
      setReview(undefined);
      setLost([]);
    },
    isAtStake,
    confirmLeave: (unsaved) =>
      !isAtStake
        ? confirmDiscard()
        : confirm({
            ...question,
            message: unsaved ? `${message} ${commonCopy.discard.message}` : message,
            confirm: commonCopy.discard.confirm,
            destructive: true,
          }),
    confirmSave: () => confirm({ ...question, confirm: leaving.saveAnyway }),
  };
}
