export { EditKitchen as default } from '@/components/admin/menu/edit-kitchen';
