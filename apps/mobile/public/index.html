<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#FDFDFC" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#0F0E0B" />
    <title>Youth Soccer Record</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <script src="/warm-up.js" async></script>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #fdfdfc;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      #splash {
        position: fixed;
        inset: 0;
        padding: env(safe-area-inset-top) max(18px, 50% - 322px) 0;
        background: inherit;
        color: #211f18;
        font:
          700 22px/64px system-ui,
          sans-serif;
      }
      #splash div {
        height: 84px;
        margin-bottom: 13px;
        border-radius: 16px;
        background: #938c7620;
      }
      #splash::after {
        content: "";
        position: absolute;
        inset: auto 0 0;
        height: calc(60px + env(safe-area-inset-bottom));
        border-top: 1px solid #938c7640;
        background: inherit;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0f0e0b;
        }
        #splash {
          color: #f0efea;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash">
      Youth Soccer Record
      <noscript>needs JavaScript.</noscript>
      <div></div>
      <div></div>
      <div></div>
    </div>
  </body>
</html>
