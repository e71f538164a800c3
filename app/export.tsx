export { ExportScreen as default } from '@/features/reports/ExportScreen';
