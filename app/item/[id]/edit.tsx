export { EditSavedItemScreen as default } from '@/features/editor/EditSavedItemScreen';
