import { useLocalSearchParams } from 'expo-router';

import { AddToDay } from '@/components/admin/day/add-to-day';

export default function AddToDayRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AddToDay id={id} />;
}
