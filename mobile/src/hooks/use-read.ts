import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import useSWR from 'swr';
import { useStore } from 'zustand';

import { device } from '@/stores/this-device';

import { useDay, useIsLive } from './use-day';

/** No event tells of another admin's menu changes, or of a report's figures. */
const REFRESH_MS = 10_000;

export interface Read<Data> {
  data: Data | undefined;
  /** Why the latest try failed. Any `data` is then from an earlier one. */
  error: unknown;
  busy: boolean;
  reload: () => void;
}

/** Reads again on coming into view, on reconnecting, when `cue` changes, and now and then. */
function useRead<Data>(key: string, read: () => Promise<Data>, cue?: unknown) {
  const focused = useIsFocused();
  const watched = useIsLive() && focused;
  const { data, error, isValidating, mutate } = useSWR<Data, unknown>(key, read, {
    refreshInterval: watched ? REFRESH_MS : 0,
    errorRetryInterval: REFRESH_MS / 5,
    // The effect below makes the first read, unless it will have to wait for the connection.
    revalidateOnMount: !watched,
    revalidateOnFocus: false,
    revalidateOnReconnect: false,
  });
  useEffect(() => {
    if (watched) void mutate();
  }, [watched, key, cue, mutate]);
  return { data, error, busy: isValidating, reload: () => void mutate(), mutate };
}

function useRows<Row extends { id: string }>(
  key: string,
  read: () => Promise<Row[]>,
  cue?: unknown,
) {
  const { mutate, ...rows } = useRead(key, read, cue);
  return {
    ...rows,
    /** Shows a saved row at once. A failed save reads again too: its reply may have been lost. */
    taking: async (call: Promise<Row>): Promise<Row> => {
      try {
        const saved = await call;
        await mutate((held = []) => [
          ...new Map([...held, saved].map((row) => [row.id, row])).values(),
        ]);
        return saved;
      } catch (error) {
        rows.reload();
        throw error;
      }
    },
  };
}

export function useMenu() {
  return useRows('menu', device.api.menu.list);
}
export type MenuRead = ReturnType<typeof useMenu>;

export function useStaffList() {
  const staffSeq = useStore(device.day.store, (state) => state.staffSeq);
  return useRows('staff', device.api.staff.list, staffSeq);
}
export type StaffRead = ReturnType<typeof useStaffList>;

const useOpenDayId = () => useDay(({ day }) => day?.id);

export function useDays() {
  return useRead('days', device.api.reports.days, useOpenDayId());
}

/** With the server's time at which it was read, since an open day's figures keep moving. */
export function useReport(dayId: string) {
  const read = async () => ({
    report: await device.api.reports.ofDay(dayId),
    readAt: device.day.now(),
  });
  return useRead(`report ${dayId}`, read, useOpenDayId());
}
