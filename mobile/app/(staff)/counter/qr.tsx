import { useLocalSearchParams } from 'expo-router';

import { PlacedScreen } from '@/components/counter/placed-screen';
import { NeedsOpenDay } from '@/components/frame/needs-open-day';

export default function QrRoute() {
  const { order } = useLocalSearchParams<{ order: string }>();
  return (
    <NeedsOpenDay title="Counter">
      <PlacedScreen orderId={order} />
    </NeedsOpenDay>
  );
}
