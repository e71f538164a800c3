import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import type { AppContext } from '@/actions/context';
import { allowNotifications } from '@/actions/reminders/delivery';
import { saveReminder } from '@/actions/reminders/editing';
import {
  blankReminderInput,
  inputOf,
  readReminderInput,
  type ReminderInput,
} from '@/core/reminders/input';
import type { Reminder } from '@/core/reminders/model';
import { nextTimes } from '@/core/reminders/progress';
import type { Timing } from '@/core/reminders/timing';
import { useAction } from '@/hooks/useAction';
import { useApp } from '@/hooks/useApp';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useLiveRead } from '@/hooks/useLiveRead';
import { commonCopy } from '@/i18n/common';
import { describeReminderProblem, reminderCopy, reminderFormCopy as copy } from '@/i18n/reminders';
import { deliveryCopy } from '@/i18n/remindersDelivery';
import { readDatedItem } from '@/repositories/reminders/datedItems';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { Section } from '@/ui/layout';
import { goBack, Screen } from '@/ui/Screen';
import { TextField } from '@/ui/TextField';
import { showError, showToast } from '@/ui/toast';

import { useDraftedState } from '../../drafts/useDraftedState';
import { useLocalTime, useTimeFormats } from '../hooks';
import { WithReminder } from '../WithReminder';
import { ItemField } from './ItemField';
import { TimingFields } from './TimingFields';

const PREVIEWED = 3;

function Preview({ timing, now }: { timing: Timing; now: number }): ReactElement | null {
  const { dayAndClock, weekday } = useTimeFormats();
  const times = timing.done ? [] : nextTimes(timing, now, PREVIEWED);
  if (times.length === 0) return null;
  return (
    <Section title={timing.fromCompletion ? copy.previewIfOnTime : copy.preview}>
      {times.map((time) => (
        <AppText key={time} testID="coming-up">
          {weekday(time)}, {dayAndClock(time)}
        </AppText>
      ))}
    </Section>
  );
}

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
  const [initial] = useState(() =>
    before ? inputOf(before) : { ...blankReminderInput(app.clock.now()), itemId },
  );
  const {
    state: input,
    setState: setInput,
    unsaved,
  } = useDraftedState({
    form: 'reminder',
    recordId: before?.id ?? null,
    start: initial,
    nameOf: ({ title }) => title,
  });
  const [attempts, setAttempts] = useState(0);
  const scroller = useRef<ScrollView>(null);
  const release = useLeaveGuard(unsaved);
  const item = useLiveRead(readDatedItem, [input.itemId ?? '']).data ?? null;
  // Draws again each minute, so that a time that has just passed is marked.
  useLocalTime();

  const check = (): ReturnType<typeof readReminderInput> =>
    readReminderInput(input, { now: app.clock.now(), marks: app.locale, item, before });
  const { timing, problems } = check();
  const errors = Object.fromEntries(
    Object.entries(problems)
      .filter(([, problem]) => attempts > 0 || problem === 'past')
      .map(([field, problem]) => [field, describeReminderProblem(problem)]),
  );
  const change = (changes: Partial<ReminderInput>): void =>
    setInput((current) => ({ ...current, ...changes }));

  async function save(): Promise<void> {
    const found = check().problems;
    setAttempts(attempts + 1);
    if (found.every ?? found.endsOn) return scroller.current?.scrollToEnd();
    if (Object.keys(found).length > 0) return scroller.current?.scrollTo({ y: 0 });
    await saveReminder(app, input, before?.id);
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
      <ItemField
        name={item?.name}
        error={refusals.itemId}
        onChange={(id) => change({ itemId: id, leadKind: null })}
      />
      <TimingFields input={input} item={item} errors={errors} onChange={change} />
      {timing && <Preview timing={timing} now={app.clock.now()} />}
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
