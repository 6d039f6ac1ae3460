import { useDay } from '@/hooks/use-day';

import { BeforeOpening } from './before-opening';
import { Today } from './today';

export function DayScreen() {
  const day = useDay((snapshot) => snapshot.day);
  return day ? <Today key={day.id} day={day} /> : <BeforeOpening />;
}
