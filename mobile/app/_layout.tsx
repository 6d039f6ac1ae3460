import { Slot } from 'expo-router';

import { AppRoot } from '@/components/frame/app-root';

export { ScreenFailed as ErrorBoundary } from '@/components/frame/screen-failed';

export default function RootLayout() {
  return (
    <AppRoot>
      <Slot />
    </AppRoot>
  );
}
