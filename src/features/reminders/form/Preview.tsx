import type { ReactElement } from 'react';

import { instantOf } from '@/core/reminders/localTime';
import { nextTimes } from '@/core/reminders/progress';
import type { Timing } from '@/core/reminders/timing';
import { reminderFormCopy as copy } from '@/i18n/reminderForm';
import { reminderCopy } from '@/i18n/reminders';
import { AppText } from '@/ui/AppText';
import { Banner } from '@/ui/Banner';
import { Section } from '@/ui/layout';

import { useLocalTime, useTimeFormats } from '../hooks';

const PREVIEWED = 3;

export function Preview({ timing, now }: { timing: Timing; now: number }): ReactElement | null {
  const { weekdayAndClock } = useTimeFormats();
  if (timing.done) return null;
  return (
    <Section title={timing.fromCompletion ? copy.previewIfOnTime : copy.preview}>
      {instantOf(timing.snoozedUntil ?? timing.dueAt) <= now && (
        <AppText tone="danger">{copy.overdueSince(weekdayAndClock(timing.dueAt))}</AppText>
      )}
      {nextTimes(timing, now, PREVIEWED).map((time) => (
        <AppText key={time} testID="coming-up">
          {weekdayAndClock(time)}
        </AppText>
      ))}
    </Section>
  );
}

interface UnderstoodProps {
  title: string;
  timeWords: string;
  timing: Timing | null;
  onUndo: () => void;
}

/** What was read from a title that is typed as a sentence. */
export function Understood({ title, timeWords, timing, onUndo }: UnderstoodProps): ReactElement {
  const formats = useTimeFormats();
  const now = useLocalTime();
  const first = timing ? reminderCopy.time(timing.dueAt, now, formats) : timeWords;
  return (
    <Banner actions={[{ label: reminderCopy.undo, onPress: onUndo }]}>
      {copy.understood(title, timing ? reminderCopy.rule(timing, formats) : '', first)}
    </Banner>
  );
}
