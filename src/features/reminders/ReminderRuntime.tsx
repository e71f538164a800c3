export function ReminderRuntime(): null {
  return null;
}
