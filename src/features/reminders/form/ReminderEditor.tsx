import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import type { AppContext } from '@/actions/context';
import { allowNotifications } from '@/actions/reminders/delivery';
import { saveReminder } from '@/actions/reminders/editing';
import { inputToSave } from '@/core/reminders/draft';
import { readReminderInput, type ReminderInput } from '@/core/reminders/input';
import type { Reminder } from '@/core/reminders/model';
import { useAction } from '@/hooks/useAction';
import { useApp } from '@/hooks/useApp';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useLiveRead } from '@/hooks/useLiveRead';
import { commonCopy } from '@/i18n/common';
import { describeReminderProblem, reminderFormCopy as copy } from '@/i18n/reminderForm';
import { reminderCopy } from '@/i18n/reminders';
import { deliveryCopy } from '@/i18n/remindersDelivery';
import { readDatedItem } from '@/repositories/reminders/datedItems';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { Disclosure } from '@/ui/Disclosure';
import { ToggleRow } from '@/ui/ListRow';
import { goBack, Screen } from '@/ui/Screen';
import { TextField } from '@/ui/TextField';
import { showError, showToast } from '@/ui/toast';

import { useLocalTime } from '../hooks';
import { WithReminder } from '../WithReminder';
import { ItemField } from './ItemField';
import { Preview, Understood } from './Preview';
import { Templates } from './Templates';
import { TimingFields } from './TimingFields';
import { useReminderDraft } from './useReminderDraft';

const LOWER_FIELDS = ['every', 'months', 'endsOn', 'times', 'notes'];

/** The system asks only once or twice, so the reason comes first. */
async function offerNotifications(app: AppContext): Promise<void> {
  if ((await app.notifier.permission()) !== 'askable') return;
  const isWanted = await confirm({
    title: deliveryCopy.askTitle,
    message: deliveryCopy.off.askable,
    confirm: deliveryCopy.allow,
    cancel: deliveryCopy.notNow,
  });
  if (isWanted) await allowNotifications(app);
}

function ReminderEditor({
  before,
  itemId = null,
}: {
  before: Reminder | null;
  itemId?: string | null;
}): ReactElement {
  const app = useApp();
  const { run, busy, errors: refusals } = useAction(['itemId']);
  const { draft: input, unsaved, change, undo, settled } = useReminderDraft(before, itemId);
  const [showsMore, setShowsMore] = useState(input.notes !== '' || input.untilDone);
  const [attempts, setAttempts] = useState(0);
  const scroller = useRef<ScrollView>(null);
  const release = useLeaveGuard(unsaved);
  const item = useLiveRead(readDatedItem, [input.itemId ?? '']).data ?? null;
  // Draws again each minute, so that a time that has just passed is marked.
  useLocalTime();

  const check = (typed: ReminderInput): ReturnType<typeof readReminderInput> =>
    readReminderInput(typed, { now: app.clock.now(), marks: app.locale, item, before });
  const { timing, problems } = check(inputToSave(input));
  const errors = Object.fromEntries(
    Object.entries(problems)
      .filter(([, problem]) => attempts > 0 || problem === 'past')
      .map(([field, problem]) => [field, describeReminderProblem(problem)]),
  );

  async function save(): Promise<void> {
    const finished = inputToSave(await settled());
    const faulty = Object.keys(check(finished).problems);
    setAttempts(attempts + 1);
    if (faulty.includes('notes')) setShowsMore(true);
    if (faulty.some((field) => LOWER_FIELDS.includes(field)))
      return scroller.current?.scrollToEnd();
    if (faulty.length > 0) return scroller.current?.scrollTo({ y: 0 });
    await saveReminder(app, finished, before?.id);
    release();
    goBack();
    showToast(copy.saved);
    offerNotifications(app).catch(showError);
  }

  return (
    <Screen
      title={before ? copy.editTitle : reminderCopy.add}
      scrollRef={scroller}
      footer={<Button label={commonCopy.save} busy={busy} onPress={() => void run(save)} />}
    >
      <TextField
        label={copy.title}
        placeholder={copy.titleExample}
        autoFocus={!before}
        value={input.title}
        error={errors.title}
        onChangeText={(title) => change({ title })}
      />
      {input.understood && <Understood {...input.understood} timing={timing} onUndo={undo} />}
      {item && !before && input.title === '' && (
        <Templates itemName={item.name} onChange={change} />
      )}
      <ItemField
        name={item?.name}
        error={refusals.itemId}
        onChange={(id) => change({ itemId: id, leadKind: null })}
      />
      <TimingFields input={input} item={item} errors={errors} onChange={change} />
      {timing && <Preview timing={timing} now={app.clock.now()} />}
      <Disclosure title={copy.more} open={showsMore} onToggle={setShowsMore}>
        <TextField
          multiline
          label={copy.notes}
          placeholder={copy.notesExample}
          value={input.notes}
          error={errors.notes}
          onChangeText={(notes) => change({ notes })}
        />
        <ToggleRow
          bare
          title={copy.untilDone}
          subtitle={copy.untilDoneHint}
          checked={input.untilDone}
          onChange={(untilDone) => change({ untilDone })}
        />
      </Disclosure>
    </Screen>
  );
}

export function NewReminderScreen(): ReactElement {
  const { itemId } = useLocalSearchParams<{ itemId?: string }>();
  return <ReminderEditor before={null} itemId={itemId} />;
}

export function EditReminderScreen(): ReactElement {
  return <WithReminder>{(reminder) => <ReminderEditor before={reminder} />}</WithReminder>;
}
