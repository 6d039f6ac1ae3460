import { useLocalSearchParams } from 'expo-router';

import { EditPerson, NewPerson } from '@/components/admin/staff/edit-person';

export default function PersonRoute() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id ? <EditPerson id={id} /> : <NewPerson />;
}
