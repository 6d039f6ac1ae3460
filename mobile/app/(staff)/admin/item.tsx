import { useLocalSearchParams } from 'expo-router';

import { EditItem } from '@/components/admin/menu/edit-item';

export default function ItemRoute() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <EditItem id={id} />;
}
