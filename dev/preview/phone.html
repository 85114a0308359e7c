<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Tidewren</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <script type="module" src="./phone/main.tsx"></script>
  </body>
</html>
