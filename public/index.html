<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Toido</title>
    <meta name="description" content="Start with a question" />
    <meta name="theme-color" content="#F7F4EE" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
      /* The theme's background before the app runs. launch-theme.js sets data-theme. */
      html {
        color-scheme: light dark;
        background-color: #f7f4ee;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background-color: #121214;
        }
      }
      html[data-theme="light"] {
        color-scheme: light;
        background-color: #f7f4ee;
      }
      html[data-theme="dark"] {
        color-scheme: dark;
        background-color: #121214;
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
    <script src="/launch-theme.js"></script>
  </head>
  <body>
    <noscript>Toido needs JavaScript. <span lang="ja">ToidoにはJavaScriptが必要です。</span></noscript>
    <div id="root"></div>
  </body>
</html>
