export { StationsScreen as default } from '@/components/admin/menu/station-list';
