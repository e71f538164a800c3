import type { ReactElement } from 'react';

import { reminderCopy } from '@/i18n/reminders';
import { AppText } from '@/ui/AppText';
import { goBack, Screen } from '@/ui/Screen';

import { ReminderPanel } from './ReminderPanel';
import { WithReminder } from './WithReminder';

export function ReminderScreen(): ReactElement {
  return (
    <WithReminder>
      {(reminder) => (
        <Screen title={reminderCopy.one}>
          <AppText variant="title" role="heading" selectable>
            {reminder.title}
          </AppText>
          <ReminderPanel reminder={reminder} onClose={goBack} />
        </Screen>
      )}
    </WithReminder>
  );
}
