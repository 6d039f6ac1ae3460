import { linesAt, type Order } from '@kitchen/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Line, StationHeading, useStationName } from '@/components/order/part-lines';
import { Pill } from '@/components/pill';
import { Note } from '@/components/note';
import { useDay } from '@/hooks/use-day';
import { useWrite } from '@/hooks/use-write';
import { partAt } from '@/lib/board';
import { clockTime } from '@/lib/clock-time';
import { device } from '@/stores/this-device';
import { colors, corners, heights, letterings, space } from '@/theme/tokens';

interface Props {
  order: Order;
  stationId: string;
  /** The order's version when the volunteer opened it. */
  openedAt: number;
}

/** One station's part. Whatever becomes of it, something of the button's size stays in its place. */
export function PartCard({ order, stationId, openedAt }: Props) {
  const name = useStationName(stationId);
  const timeZone = useDay(({ kitchen }) => kitchen.time_zone);
  const [seenVersion, setSeenVersion] = useState(openedAt);
  const handOver = useWrite(() => device.orders.handOver(order.id, stationId, seenVersion));

  const part = partAt(order, stationId);
  const collectedAt = part?.collected_at ?? null;
  const cancelled = order.status === 'cancelled';
  const changed =
    part !== undefined && !collectedAt && !cancelled && part.lines_version > seenVersion;

  function action() {
    if (cancelled)
      return (
        <Note tone="bad" style={styles.instead}>
          Cancelled
        </Note>
      );
    if (!part)
      return (
        <Note tone="inactive" style={styles.instead}>
          No longer in this order
        </Note>
      );
    if (collectedAt)
      return (
        <Note
          tone="good"
          style={styles.instead}
        >{`Collected ${clockTime(collectedAt, timeZone)}`}</Note>
      );
    if (changed) {
      return (
        <Button
          look="warning"
          label="I have checked it"
          spoken={`I have checked it: ${name}`}
          testID={`hand-over-${name}`}
          onPress={() => setSeenVersion(order.version)}
        />
      );
    }
    return (
      <Button
        look="good"
        label="Hand over"
        spoken={`Hand over ${name}`}
        testID={`hand-over-${name}`}
        {...handOver}
      />
    );
  }

  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <StationHeading stationId={stationId} />
        {changed && <Pill tone="notice">Changed</Pill>}
      </View>
      <View style={styles.lines}>
        {linesAt(order, stationId).map((line) => (
          <Line
            key={line.day_item_id}
            line={line}
            kind="large"
            struck={cancelled || collectedAt !== null}
          />
        ))}
      </View>
      {action()}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space[12],
    paddingTop: space[8],
    borderRadius: corners.control,
    borderWidth: 1,
    borderColor: colors.cardEdge,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: space[24],
  },
  lines: { minHeight: letterings.large.lineHeight, marginBottom: space[8] },
  instead: { minHeight: heights.mainAction, justifyContent: 'center' },
});
