import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { saveWithNewCategory } from '@/actions/assistant/newCategory';
import type { ItemInput } from '@/core/model';
import { useAction } from '@/hooks/useAction';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { commonCopy } from '@/i18n/common';
import { itemCopy } from '@/i18n/items';
import { Button } from '@/ui/Button';
import { Disclosure } from '@/ui/Disclosure';
import { Inline } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { showFailure } from '@/ui/toast';

import { AssistantPanel } from '../assistant/AssistantPanel';
import { useConsultation } from '../assistant/useConsultation';
import { PhotosField } from '../capture/PhotosField';
import { isMainField, MainFields, MoreFields } from './EntryFields';
import type { EntryState } from '../entry/useEntry';

interface EditorProps {
  title: string;
  form: EntryState;
  banner?: ReactNode;
  startExpanded?: boolean;
  /** Resolves to the item's id. */
  save: (item: ItemInput) => Promise<string>;
  onSaved: (id: string) => void;
  /** Set for a new item, which can be followed by another. */
  onAnother?: (saved: ItemInput) => void;
}

export function Editor({
  title,
  form,
  banner,
  startExpanded = false,
  save,
  onSaved,
  onAnother,
}: EditorProps): ReactElement {
  const app = useApp();
  const { entry, onChange } = form;
  const { properties } = useOwnerSetup().scope.catalog;
  const [expanded, setExpanded] = useState(startExpanded);
  const [round, setRound] = useState(0);
  const scroller = useRef<ScrollView>(null);
  const leaving = useRef(false);
  const consultation = useConsultation();
  const releaseGuard = useLeaveGuard(form.unsaved || consultation.isAtStake, () =>
    consultation.confirmLeave(form.unsaved),
  );
  const { run, busy } = useAction();
  const waiting = busy || form.draft.busy;

  async function submit(another: boolean): Promise<void> {
    // A save can finish between the two taps of a double tap.
    if (leaving.current) return;
    const parsed = form.check();
    if (!parsed.ok) {
      const keys = Object.keys(parsed.problems);
      if (!keys.every(isMainField)) setExpanded(true);
      if (keys.some(isMainField)) scroller.current?.scrollTo({ y: 0 });
      // The field may be out of sight, so the message names it.
      const labels: Partial<Record<string, string>> = itemCopy.fields;
      showFailure(
        itemCopy.editor.fixFields(
          keys.map((key) => labels[key] ?? properties.find(({ id }) => id === key)?.name),
        ),
      );
      return;
    }
    if (consultation.isAtStake && !(await consultation.confirmSave())) return;
    const { id, item } = await saveWithNewCategory(app, entry.newCategory, parsed.item, save);
    consultation.reset();
    if (another) {
      onAnother?.(item);
      setRound(round + 1);
      scroller.current?.scrollTo({ y: 0 });
    } else {
      leaving.current = true;
      releaseGuard();
      onSaved(id);
    }
  }

  const hasNext = Boolean(entry.waitingPhotos?.length);
  const footer = (
    <Inline wrap>
      {onAnother && !hasNext && (
        <Button
          variant="secondary"
          label={itemCopy.editor.saveAndAddAnother}
          disabled={waiting}
          onPress={() => void run(() => submit(true))}
        />
      )}
      <Button
        grow
        label={hasNext ? itemCopy.editor.saveAndNext : commonCopy.save}
        disabled={waiting}
        onPress={() => void run(() => submit(hasNext))}
      />
    </Inline>
  );
  return (
    <Screen title={title} footer={footer} scrollRef={scroller}>
      {banner}
      <PhotosField {...form} />
      <MainFields key={`fields ${round}`} {...form} autoFocus={round > 0} />
      <AssistantPanel
        entry={entry}
        onChange={onChange}
        consultation={consultation}
        scrollTo={(y) => scroller.current?.scrollTo({ y })}
      />
      <Disclosure title={itemCopy.editor.moreDetails} open={expanded} onToggle={setExpanded}>
        <MoreFields {...form} />
      </Disclosure>
    </Screen>
  );
}
