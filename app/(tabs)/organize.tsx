export { OrganizeScreen as default } from '@/features/organize/OrganizeScreen';
