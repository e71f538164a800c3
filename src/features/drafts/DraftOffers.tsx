import { router, usePathname } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { collectDrafts } from '@/actions/drafts';
import type { Draft } from '@/core/drafts';
import { useApp } from '@/hooks/useApp';
import { draftCopy } from '@/i18n/drafts';
import { showError, showToast } from '@/ui/toast';

import { Advisory } from '../items/Advisories';
import { resuming } from './resuming';

const pathOf = ({ form, recordId }: Draft) =>
  recordId === null ? (`/${form}/new` as const) : (`/${form}/${recordId}/edit` as const);

const titleOf = ({ form, name }: Draft): string => draftCopy.offer(form, name.trim());

/** Offers what was left in a form when the app was ended. */
export function DraftOffers(): ReactElement[] {
  const app = useApp();
  const pathname = usePathname();
  const [drafts, setDrafts] = useState<Draft[]>([]);

  function resume(draft: Draft, way: 'push' | 'replace'): void {
    setDrafts((all) => all.filter((other) => other !== draft));
    resuming.set(draft);
    router[way](pathOf(draft));
  }

  const offer = useEffectEvent((found: Draft[]) => {
    setDrafts(found);
    // A browser comes back to the form's own address, from where the list is out of sight.
    const here = found.find((draft) => pathOf(draft) === pathname);
    if (here)
      showToast(titleOf(here), { label: draftCopy.resume, onPress: () => resume(here, 'replace') });
  });
  useEffect(() => void collectDrafts(app).then((found) => offer(found), showError), [app]);

  return drafts.map((draft) => (
    <Advisory
      key={draft.id}
      kind="draft"
      icon={PencilLine}
      title={titleOf(draft)}
      onPress={() => resume(draft, 'push')}
    />
  ));
}
