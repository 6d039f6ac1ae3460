import { Button } from '@/components/button';
import { Placard } from '@/components/placard';

export function NoConnection({ onRetry, busy }: { onRetry: () => void; busy?: boolean }) {
  return (
    <Placard
      icon="cloud-offline-outline"
      title="No connection"
      detail="This device can't reach the kitchen's server. Check the Wi-Fi or mobile data."
    >
      <Button look="main" label="Retry" busy={busy} onPress={onRetry} />
    </Placard>
  );
}
