import type { DraftForm } from '@/core/drafts';

const UNSAVED: Record<DraftForm, string> = { item: 'Unsaved item', reminder: 'Unsaved reminder' };

export const draftCopy = {
  offer: (form: DraftForm, name: string): string =>
    name === '' ? UNSAVED[form] : `${UNSAVED[form]}: ${name}`,
  resume: 'Continue',
};
