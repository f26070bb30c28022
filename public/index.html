<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Toido</title>
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
      /* The theme's background before any script runs. */
      html {
        color-scheme: light dark;
        background-color: #f7f4ee;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background-color: #121214;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Toido needs JavaScript. <span lang="ja">ToidoにはJavaScriptが必要です。</span></noscript>
    <div id="root"></div>
  </body>
</html>
