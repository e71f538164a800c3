export { PhotoScreen as default } from '@/features/capture/PhotoScreen';
