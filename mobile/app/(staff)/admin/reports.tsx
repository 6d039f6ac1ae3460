import { useLocalSearchParams } from 'expo-router';

import { ReportsScreen } from '@/components/admin/reports/reports-screen';

export default function ReportsRoute() {
  const { day } = useLocalSearchParams<{ day?: string }>();
  return <ReportsScreen dayId={day} />;
}
