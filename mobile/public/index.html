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
      /* What the web app's views cannot say for themselves. `--focus` is set from the palette. */
      html {
        color-scheme: light dark;
        -webkit-font-smoothing: antialiased;
      }

      html:lang(ja) {
        line-break: strict;
        word-break: auto-phrase;
      }

      /* An input's ring goes around its whole box. */
      #root :focus-visible,
      #root div:has(> :is(input, textarea, select):focus-visible) {
        outline: 2px solid var(--focus);
        outline-offset: 1px;
      }

      #root [role='tab']:focus-visible,
      #root div[tabindex='0']:not([role]):focus-visible {
        outline-offset: -3px;
      }

      #root :is(input, textarea, select, [role='dialog']):focus-visible {
        outline: none;
      }

      /* Keyframes that arrived with the first sheet would have the whole page styled again. */
      [data-moves='fade'] {
        animation-name: fade-in;
      }
      [data-moves='slide'] {
        animation-name: slide-in;
      }
      @keyframes fade-in {
        from {
          opacity: 0;
        }
      }
      @keyframes slide-in {
        from {
          transform: translateY(100%);
        }
      }

      @media (prefers-reduced-motion: reduce) {
        * {
          transition: none !important;
        }
        [data-moves] {
          animation: none !important;
        }
      }
    </style>
    <script async src="/warmUp.js"></script>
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
