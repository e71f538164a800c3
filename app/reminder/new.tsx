export { NewReminderScreen as default } from '@/features/reminders/editor/ReminderEditor';
