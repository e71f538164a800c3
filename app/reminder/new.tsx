export { NewReminderScreen as default } from '@/features/reminders/form/ReminderEditor';
