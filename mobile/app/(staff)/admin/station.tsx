import { useLocalSearchParams } from 'expo-router';

import { EditStation } from '@/components/admin/menu/edit-station';

export default function StationRoute() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <EditStation id={id} />;
}
