import { useEffect, useState } from 'react';

import {
  BLANK_CLAIM,
  USUAL_PARTS,
  type Claim,
  type ReportKind,
  type ReportParts,
} from '@/core/reports/model';
import { useUnloadGuard } from '@/hooks/useUnloadGuard';
import { confirmDiscard } from '@/ui/confirm';
import { observable } from '@/ui/observable';

import { useHandedIds } from '../items/openExport';

export interface ItemChoice {
  scope: 'all' | 'filter' | 'picked';
  /** They outlast a look at another scope. */
  ids: readonly string[];
}

export interface Ticks extends ReportParts {
  /** By id, only those that the owner has changed, so that a new property starts as usual. */
  properties: Record<string, boolean>;
}

export interface ExportForm {
  kind: ReportKind;
  items: ItemChoice;
  ticks: Ticks;
  claim: Claim;
}

const BLANK_FORM: ExportForm = {
  kind: 'inventory',
  items: { scope: 'all', ids: [] },
  ticks: { ...USUAL_PARTS, properties: {} },
  claim: BLANK_CLAIM,
};

/** In memory only, since a claimant's details are never stored. */
const unfinished = observable<ExportForm | null>(null);

const hasDetails = ({ claim }: ExportForm): boolean => Object.values(claim).some(Boolean);

function withHanded(form: ExportForm, ids: readonly string[] | null): ExportForm {
  if (!ids) return form;
  // Export PDF on one of the picked items is the shortest way back from mending it.
  const picked = form.items.scope === 'picked' ? form.items.ids : [];
  const isBack = ids.length === 1 && ids.every((id) => picked.includes(id));
  return isBack ? form : { ...form, items: { scope: 'picked', ids } };
}

interface ExportFormState {
  form: ExportForm;
  change: (changes: Partial<ExportForm>) => void;
  /** Call it once a document is made. The screen keeps the form, and the next one starts afresh. */
  finish: (made: ReportKind | 'sheet') => void;
  /** Set while the form is one that the owner left earlier. */
  startOver?: () => void;
}

/** The Export form, which waits while the owner goes to mend an item. */
export function useExportForm(): ExportFormState {
  const handedIds = useHandedIds();
  const kept = unfinished.useValue();
  const [isResumed, setResumed] = useState(kept !== null);
  const [form, setForm] = useState(() => withHanded(kept ?? BLANK_FORM, handedIds));
  useUnloadGuard(kept !== null && hasDetails(kept));
  // A form is kept from its first change on.
  useEffect(() => {
    if (unfinished.get()) unfinished.set(form);
  }, [form]);

  async function startOver(): Promise<void> {
    if (hasDetails(form) && !(await confirmDiscard())) return;
    unfinished.set(null);
    setForm(withHanded(BLANK_FORM, handedIds));
    setResumed(false);
  }

  return {
    form,
    change(changes) {
      unfinished.set(form);
      setForm((current) => ({ ...current, ...changes }));
    },
    finish(made) {
      if (made === 'claim' || !hasDetails(form)) unfinished.set(null);
    },
    startOver: isResumed ? () => void startOver() : undefined,
  };
}
