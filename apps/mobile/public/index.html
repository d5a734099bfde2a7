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
      @media (prefers-color-scheme: dark) {
        body {
          background: #0f0e0b;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Youth Soccer Record needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
