<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#FFFFFF" />
    <meta name="color-scheme" content="only light" />
    <meta name="robots" content="noindex" />
    <meta name="format-detection" content="telephone=no" />
    <meta name="mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-title" content="Kitchen" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="icon" href="/app/icons/favicon.png" />
    <link rel="apple-touch-icon" href="/app/icons/apple-touch.png" />
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        /* A drag on the cart or a board must not reload the page. */
        overscroll-behavior: none;
        -webkit-text-size-adjust: 100%;
      }
      * {
        /* Two quick taps on a dish are two plates, not a zoom. */
        touch-action: manipulation;
      }
      body {
        overflow: hidden;
        background: #fff;
      }
      #root {
        display: flex;
        flex: 1;
      }
      #starting {
        margin: auto;
        padding: 24px;
        color: #6b4636;
        font:
          1rem/1.5 system-ui,
          sans-serif;
        text-align: center;
      }
      #starting .slow {
        visibility: hidden;
        animation: appear 0s 15s forwards;
      }
      @keyframes appear {
        to {
          visibility: visible;
        }
      }
    </style>
    <noscript>
      <style>
        #starting > p {
          display: none;
        }
      </style>
    </noscript>
  </head>
  <body>
    <div id="root">
      <!-- The app replaces this when it starts. -->
      <div id="starting">
        <img src="/app/icons/icon.svg" width="88" height="88" alt="" />
        <p>Loading…</p>
        <p class="slow">This is taking long. Check the Wi-Fi, then <a href="">try again</a>.</p>
        <noscript><p>This app needs JavaScript. Turn it on, then reload the page.</p></noscript>
      </div>
    </div>
  </body>
</html>
