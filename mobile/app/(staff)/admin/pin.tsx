import { useLocalSearchParams } from 'expo-router';

import { ResetPin } from '@/components/admin/staff/reset-pin';

export default function PinRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ResetPin id={id} />;
}
