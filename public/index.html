<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#fdfbfd" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0f071a" media="(prefers-color-scheme: dark)" />
    <title>Fire Calculator</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/square-512.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* The theme's page colours, so that nothing flashes before the script runs. */
      body {
        margin: 0;
        overflow: hidden;
        background: light-dark(#fdfbfd, #0f071a);
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Fire Calculator needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
