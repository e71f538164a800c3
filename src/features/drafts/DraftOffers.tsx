import { router, usePathname } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useEffect, useRef, type ReactElement } from 'react';

import { collectDrafts } from '@/actions/drafts';
import type { Draft } from '@/core/drafts';
import { useApp } from '@/hooks/useApp';
import { draftCopy } from '@/i18n/drafts';
import { showError, showToast } from '@/ui/toast';

import { Advisory } from '../items/Advisories';
import { onOffer } from './onOffer';

const pathOf = ({ form, recordId }: Draft) =>
  recordId === null ? (`/${form}/new` as const) : (`/${form}/${recordId}/edit` as const);

const titleOf = ({ form, name }: Draft): string => draftCopy.offer(form, name.trim());

function resume(draft: Draft, from: string): void {
  const path = pathOf(draft);
  router[path === from ? 'replace' : 'push'](`${path}?draft=${draft.id}`);
}

/** Offers what was left in a form when the app was ended. */
export function DraftOffers(): ReactElement[] {
  const app = useApp();
  const pathname = usePathname();
  const here = useRef(pathname);
  useEffect(() => {
    here.current = pathname;
  }, [pathname]);

  useEffect(() => {
    collectDrafts(app).then((found) => {
      onOffer.set(found);
      // A browser comes back to the form's own address, from where the list is out of sight.
      const draft = found.find((each) => pathOf(each) === here.current);
      if (!draft) return;
      showToast(titleOf(draft), {
        label: draftCopy.resume,
        onPress: () => resume(draft, here.current),
      });
    }, showError);
    return () => onOffer.set([]);
  }, [app]);

  return onOffer
    .useValue()
    .map((draft) => (
      <Advisory
        key={draft.id}
        kind="draft"
        icon={PencilLine}
        title={titleOf(draft)}
        onPress={() => resume(draft, pathname)}
      />
    ));
}
