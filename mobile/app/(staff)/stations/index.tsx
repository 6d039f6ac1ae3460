export { StationsScreen as default } from '@/components/board/stations-screen';
