export { StaffFrame as default } from '@/components/frame/staff-frame';
