import { PickupScreen } from '@/components/pickup/pickup-screen';
import { NeedsOpenDay } from '@/components/frame/needs-open-day';

export default function PickupRoute() {
  return (
    <NeedsOpenDay title="Pickup">
      <PickupScreen />
    </NeedsOpenDay>
  );
}
