export { LabelsScreen as default } from '@/features/places/LabelsScreen';
