// Named in each file because the server's loader reads the server's tsconfig, not this package's.
/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { Tracking } from '@kitchen/core';
import { renderToString } from 'preact-render-to-string';

import { STYLES } from './styles';
import { TrackingPage } from './tracking-page';
import { pageTitle } from './wording';

/** The customer's whole page, readable without JavaScript. `null` is an unknown link. */
export function renderTrackingPage(tracking: Tracking | null): string {
  const html = renderToString(
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light" />
        <meta name="robots" content="noindex" />
        <meta name="referrer" content="no-referrer" />
        <meta name="format-detection" content="telephone=no" />
        <title>{pageTitle(tracking, 'still')}</title>
        {/* An empty icon spares the phone a request for /favicon.ico. */}
        <link rel="icon" href="data:," />
        <style dangerouslySetInnerHTML={{ __html: STYLES }} />
        {tracking && <script defer src="/tracking/live.js" />}
      </head>
      <body>
        <main data-tracking={JSON.stringify(tracking)}>
          <TrackingPage tracking={tracking} freshness="still" />
        </main>
      </body>
    </html>,
  );
  return `<!doctype html>${html}`;
}
