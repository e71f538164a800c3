export { AddItemScreen as default } from '@/features/editor/AddItemScreen';
