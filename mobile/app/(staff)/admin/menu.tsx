export { MenuScreen as default } from '@/components/admin/menu/menu-screen';
