import { RoleScreens } from '@/components/frame/role-screens';
import { UndoBar } from '@/components/pickup/undo-bar';

export { ScreenFailed as ErrorBoundary } from '@/components/frame/screen-failed';

export default function PickupLayout() {
  return (
    <>
      <RoleScreens role="pickup" />
      <UndoBar />
    </>
  );
}
