import { router } from 'expo-router';

export function openReminder(id: string): void {
  router.push({ pathname: '/reminder/[id]', params: { id } });
}

export function openReminderTab(): void {
  if (router.canDismiss()) router.dismissTo('/reminders');
  else router.navigate('/reminders');
}
