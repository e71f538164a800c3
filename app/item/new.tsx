export { AddItemScreen as default } from '@/features/items/editor/AddItemScreen';
