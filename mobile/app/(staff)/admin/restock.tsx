import { useLocalSearchParams } from 'expo-router';

import { ChangeStock } from '@/components/admin/day/change-stock';

export default function RestockRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ChangeStock kind="restock" id={id} />;
}
