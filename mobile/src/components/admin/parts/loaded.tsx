import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Note } from '@/components/note';
import { Loading, Placard } from '@/components/placard';
import { useIsLive } from '@/hooks/use-day';
import { useLayout } from '@/hooks/use-layout';
import type { Read } from '@/hooks/use-read';
import { wordsFor } from '@/stores/toast';
import { space } from '@/theme/tokens';

interface Props<Data> {
  read: Read<Data>;
  /** Such as "the menu". */
  what: string;
  children: (data: Data) => ReactNode;
}

/** Draws what was read. Until then it waits or says why not, and it owns up to old data. */
export function Loaded<Data>({ read, what, children }: Props<Data>) {
  const { gutter } = useLayout();
  const isLive = useIsLive();
  const retry = { label: 'Retry', busy: read.busy, onPress: read.reload };
  if (read.data === undefined) {
    if (!read.error) return <Loading what={`Loading ${what}`} />;
    return (
      <Placard
        icon="cloud-offline-outline"
        title={`Could not load ${what}`}
        detail={wordsFor(read.error)}
      >
        <Button look="main" {...retry} />
      </Placard>
    );
  }
  return (
    <>
      {/* Offline, the banner already says so. */}
      {read.error !== undefined && isLive && (
        <View style={[styles.stale, { marginHorizontal: gutter }]}>
          <Note tone="warning" style={styles.words}>
            This may be out of date.
          </Note>
          <Button {...retry} />
        </View>
      )}
      {children(read.data)}
    </>
  );
}

const styles = StyleSheet.create({
  stale: { flexDirection: 'row', alignItems: 'center', gap: space[8], marginTop: space[8] },
  words: { flex: 1 },
});
