import { RoleScreens } from '@/components/frame/role-screens';

export { ScreenFailed as ErrorBoundary } from '@/components/frame/screen-failed';

export default function AdminLayout() {
  return <RoleScreens role="admin" />;
}
