export { ItemDetailScreen as default } from '@/features/items/detail/ItemDetailScreen';
