import { CounterScreen } from '@/components/counter/counter-screen';
import { NeedsOpenDay } from '@/components/frame/needs-open-day';

export default function CounterRoute() {
  return (
    <NeedsOpenDay title="Counter">
      <CounterScreen />
    </NeedsOpenDay>
  );
}
