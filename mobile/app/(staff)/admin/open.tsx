export { OpenDay as default } from '@/components/admin/day/open-day';
