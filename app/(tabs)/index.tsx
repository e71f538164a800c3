export { ItemListScreen as default } from '@/features/finding/ItemListScreen';
