export { AppQrScreen as default } from '@/components/admin/staff/app-qr';
