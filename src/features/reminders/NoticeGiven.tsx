import type { ReactElement } from 'react';

import type { Day } from '@/core/model';
import type { Reminder } from '@/core/reminders/model';
import { endIfCancelledOn } from '@/core/reminders/renewal';
import { useOwnerSetup } from '@/hooks/useApp';
import { describeDeadline } from '@/i18n/deadlines';
import { reminderCopy } from '@/i18n/reminders';
import { Card, Section } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';

const copy = reminderCopy.noticeGiven;

interface NoticeGivenProps {
  contract: Reminder;
  /** The latest last day to cancel that has passed. */
  lastDay: Day;
  onChoose: (day: Day) => void;
}

/** The app may hear of a cancellation late, and a whole term hangs on when it was made. */
export function NoticeGiven({ contract, lastDay, onChoose }: NoticeGivenProps): ReactElement {
  const { scope, formatDay } = useOwnerSetup();
  const choices = [
    { title: copy.by(formatDay(lastDay)), day: lastDay },
    { title: copy.after(formatDay(lastDay)), day: scope.today },
  ];
  return (
    <Section title={copy.title}>
      <Card flush>
        {choices.map(({ title, day }) => {
          const end = endIfCancelledOn(contract, day);
          return (
            <ListRow
              key={day}
              title={title}
              subtitle={describeDeadline({ source: 'contract' }, formatDay(end), end < scope.today)}
              onPress={() => onChoose(day)}
            />
          );
        })}
      </Card>
    </Section>
  );
}
