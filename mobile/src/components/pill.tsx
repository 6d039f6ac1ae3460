import {
  owedCents,
  PAYMENT_WORDS,
  STATUS_WORDS,
  type Order,
  type OrderStatus,
} from '@kitchen/core';
import { StyleSheet, View } from 'react-native';

import { useAmount } from '@/hooks/use-day';
import { corners, space, tones, type Lettering, type Tone } from '@/theme/tokens';

import { Text } from './text';

interface Props {
  tone: Tone;
  children: string;
  kind?: Lettering;
}

/** A status, in a word as well as a colour. */
export function Pill({ tone, children, kind = 'smallStrong' }: Props) {
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].fill }]}>
      <Text kind={kind} color={tones[tone].ink}>
        {children}
      </Text>
    </View>
  );
}

const STATUS_TONES: Record<OrderStatus, Tone> = {
  being_prepared: 'inactive',
  partly_collected: 'notice',
  picked_up: 'good',
  cancelled: 'bad',
};

export function StatusPill({ status, kind }: { status: OrderStatus; kind?: Lettering }) {
  return (
    <Pill tone={STATUS_TONES[status]} kind={kind}>
      {STATUS_WORDS[status]}
    </Pill>
  );
}

/** Nothing for a cancelled order, which is neither paid nor owed. */
export function PaymentPill({ order, kind }: { order: Order; kind?: Lettering }) {
  const amount = useAmount();
  if (order.status === 'cancelled') return null;
  const words = `${PAYMENT_WORDS[order.payment]} · ${amount(order.total_cents)}`;
  return (
    <Pill tone={owedCents(order) > 0 ? 'warning' : 'good'} kind={kind}>
      {order.total_cents === 0 ? 'Free' : words}
    </Pill>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: space[8],
    paddingVertical: 1,
    borderRadius: corners.control,
    flexShrink: 1,
  },
});
