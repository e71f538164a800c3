export { EditReminderScreen as default } from '@/features/reminders/form/ReminderEditor';
