<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Appliance Timer</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview/preview.css" />
  </head>
  <body>
    <main id="root"></main>
    <aside id="notifications" aria-label="Notifications"></aside>
    <script type="module" src="./main.js"></script>
  </body>
</html>
