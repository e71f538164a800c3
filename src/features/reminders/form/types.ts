import type { ReminderField, ReminderInput } from '@/core/reminders/input';

export interface FieldsProps {
  input: ReminderInput;
  errors: Partial<Record<ReminderField, string>>;
  onChange: (changes: Partial<ReminderInput>) => void;
}
