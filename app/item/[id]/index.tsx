export { ItemDetailScreen as default } from '@/features/detail/ItemDetailScreen';
