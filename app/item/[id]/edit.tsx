export { ChangeItemScreen as default } from '@/features/items/editor/ChangeItemScreen';
