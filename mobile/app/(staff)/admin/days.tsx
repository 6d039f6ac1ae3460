export { DaysScreen as default } from '@/components/admin/reports/day-picker';
