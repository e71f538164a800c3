import Check from 'lucide-react-native/icons/check';
import FileX from 'lucide-react-native/icons/file-x';
import Handshake from 'lucide-react-native/icons/handshake';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState, type ReactElement } from 'react';

import { cancelContract } from '@/actions/reminders/cancelling';
import {
  completeOnDay,
  completeReminder,
  reopenReminder,
  skipOccurrence,
  snoozeReminder,
  type Change,
} from '@/actions/reminders/progress';
import type { Day } from '@/core/model';
import type { Reminder } from '@/core/reminders/model';
import { isCancellable, lastDayGone } from '@/core/reminders/renewal';
import { useAction } from '@/hooks/useAction';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { commonCopy } from '@/i18n/common';
import { lendingCopy } from '@/i18n/lending';
import { reminderCopy as copy } from '@/i18n/reminders';
import { Button } from '@/ui/Button';
import { FieldNote } from '@/ui/Field';
import { Column, Inline } from '@/ui/layout';
import { showError, showToast } from '@/ui/toast';

import { takeBack } from '../lending/takeBack';
import { announceChange, notingMovedReminders, type Step } from './announce';
import { DoneEarlier } from './DoneEarlier';
import { NoticeGiven } from './NoticeGiven';
import { SnoozeChoices } from './SnoozeChoices';

interface ReminderStepsProps {
  reminder: Reminder;
  onClose: () => void;
}

/** The ways to deal with a reminder's open occurrence. */
export function ReminderSteps({ reminder, onClose }: ReminderStepsProps): ReactElement {
  const app = useApp();
  const { premium, formatDay, scope } = useOwnerSetup();
  const { run, errors } = useAction(['until', 'doneOn']);
  const { id, itemId, source, done, repeat, term } = reminder;
  const isOpenCustom = !done && source === 'custom';
  const lastDay = lastDayGone(reminder, scope.today);
  const [isAskingWhen, setAskingWhen] = useState(false);

  function take(step: Step, job: () => Promise<Change>): void {
    void run(async () => {
      const change = await job();
      onClose();
      announceChange(app, step, change);
    });
  }

  function cancel(noticeDay: Day): void {
    void run(async () => {
      const { result, moved } = await notingMovedReminders(app, itemId ?? '', () =>
        cancelContract(app, id, noticeDay),
      );
      const ends = copy.endsForGood(formatDay(result.end), result.end < scope.today);
      onClose();
      showToast(moved ? `${ends} ${moved.message}` : ends, {
        label: copy.undo,
        onPress: () => void result.undo().catch(showError),
      });
    });
  }

  return (
    <>
      <Column gap="xs">
        <Inline wrap>
          {done ? (
            <Button
              grow
              variant="secondary"
              label={copy.reopen}
              onPress={() => take('reopened', () => reopenReminder(app, id))}
            />
          ) : (
            <Button
              grow
              icon={Check}
              label={commonCopy.done}
              onPress={() => take('done', () => completeReminder(app, reminder))}
            />
          )}
          {isOpenCustom && repeat !== 'none' && (
            <Button
              grow
              variant="secondary"
              icon={SkipForward}
              label={copy.skip}
              onPress={() => take('skipped', () => skipOccurrence(app, reminder))}
            />
          )}
          {source === 'loan' && itemId && (
            <Button
              grow
              variant="secondary"
              icon={Handshake}
              label={lendingCopy.returned}
              onPress={() => void run(() => takeBack(app, itemId).then(onClose))}
            />
          )}
          {isCancellable(reminder) && (
            <Button
              grow
              variant="secondary"
              icon={FileX}
              label={copy.cancelled}
              onPress={() => (lastDay ? setAskingWhen(true) : cancel(scope.today))}
            />
          )}
        </Inline>
        {term && <FieldNote hint={copy.cancelledHint} />}
        {isOpenCustom && (
          <DoneEarlier
            error={errors.doneOn}
            onDone={(day) => take('done', () => completeOnDay(app, reminder, day))}
          />
        )}
      </Column>
      {isAskingWhen && lastDay && (
        <NoticeGiven contract={reminder} lastDay={lastDay} onChoose={cancel} />
      )}
      {premium && !done && (
        <SnoozeChoices
          reminder={reminder}
          error={errors.until}
          onSnooze={(until) => take('snoozed', () => snoozeReminder(app, reminder, until))}
        />
      )}
    </>
  );
}
