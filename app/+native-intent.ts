export { redirectSystemPath } from '@/features/backup/signInLink';
