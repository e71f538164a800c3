export { BarcodeScreen as default } from '@/features/capture/BarcodeScreen';
