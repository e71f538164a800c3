export { ImportScreen as default } from '@/features/importing/ImportScreen';
