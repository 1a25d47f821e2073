<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="/favicon.svg" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* Pupils press everything: no zoom on a double tap, and no reload on a pull. */
      html,
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        touch-action: manipulation;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      .too-old {
        max-width: 32em;
        margin: auto;
        padding: 24px;
        font: 18px/1.4 sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript>Classroom Scorer needs JavaScript.</noscript>
    <div id="root"></div>
    <script src="/browser-check.js"></script>
  </body>
</html>
