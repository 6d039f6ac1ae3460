import { useLocalSearchParams } from 'expo-router';

import { ChangeStock } from '@/components/admin/day/change-stock';

export default function WasteRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ChangeStock kind="waste" id={id} />;
}
