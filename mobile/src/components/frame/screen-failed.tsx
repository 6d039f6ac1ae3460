import type { ErrorBoundaryProps } from 'expo-router';

import { Button } from '@/components/button';
import { Placard } from '@/components/placard';

/** Shown in place of a screen that threw. */
export function ScreenFailed({ retry }: ErrorBoundaryProps) {
  return (
    <Placard
      icon="warning-outline"
      title="This screen stopped working"
      detail="Orders that were submitted are safe on the server."
    >
      <Button look="main" label="Open it again" onPress={() => void retry()} />
    </Placard>
  );
}
