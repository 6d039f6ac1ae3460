import { RoleScreens } from '@/components/frame/role-screens';

export { ScreenFailed as ErrorBoundary } from '@/components/frame/screen-failed';

export default function StationsLayout() {
  return <RoleScreens role="station" />;
}
