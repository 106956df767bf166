<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/icons/48.png" />
    <link rel="apple-touch-icon" href="/icons/180.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
    </style>
    <script async fetchpriority="low" src="/offline.js" data-release="%RELEASE%"></script>
  </head>
  <body>
    <noscript>
      <p>This app needs JavaScript.</p>
      <p lang="ja">このアプリを使うには JavaScript を有効にしてください。</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
