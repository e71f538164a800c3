import { useState, type ReactElement } from 'react';

import { addDays } from '@/core/days';
import { useOwnerSetup } from '@/hooks/useApp';
import { reminderCopy } from '@/i18n/reminders';
import { Button } from '@/ui/Button';
import { DateField } from '@/ui/DateField';
import { Disclosure } from '@/ui/Disclosure';
import { Column } from '@/ui/layout';

const copy = reminderCopy.doneOn;

interface DoneEarlierProps {
  error: string | undefined;
  onDone: (day: string) => void;
}

export function DoneEarlier({ error, onDone }: DoneEarlierProps): ReactElement {
  const { today } = useOwnerSetup().scope;
  const [isOpen, setOpen] = useState(false);
  const [day, setDay] = useState(() => addDays(today, -1));
  return (
    <Column gap="sm">
      <Disclosure title={copy.title} open={isOpen} onToggle={setOpen}>
        <DateField label={copy.day} value={day} error={error} onChange={setDay} />
        <Button variant="secondary" label={copy.confirm} onPress={() => onDone(day)} />
      </Disclosure>
    </Column>
  );
}
