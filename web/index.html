<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#20254A" />
    <meta
      name="description"
      content="Talk with others who hear the same radio episode, live or the morning after."
    />
    <title>Dialglow</title>
    <link rel="icon" href="../assets/icon.svg" type="image/svg+xml" />
    <script type="module" src="./main.js"></script>
  </head>
  <body>
    <noscript>Dialglow needs JavaScript. Dialglowのご利用にはJavaScriptが必要です。</noscript>
    <div id="root"></div>
  </body>
</html>
