import type { PropsWithChildren } from 'react';
import { SWRConfig, type SWRConfiguration } from 'swr';

const config = { provider: () => new Map(), dedupingInterval: 0 } satisfies SWRConfiguration;

/** Gives the screens inside a read cache that goes when they do, so a sign-out leaves nothing. */
export function FreshReads({ children }: PropsWithChildren) {
  return <SWRConfig value={config}>{children}</SWRConfig>;
}
