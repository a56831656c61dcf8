<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="./icon.svg" />
    <title>Train Timetable Route</title>
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="./src/web/main.tsx"></script>
  </body>
</html>
