export { DayScreen as default } from '@/components/admin/day/day-screen';
