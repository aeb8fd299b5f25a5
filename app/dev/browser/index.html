<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tidemark preview</title>
    <link rel="icon" href="data:," />
    <link rel="preload" href="/dev/session" as="fetch" crossorigin />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <div id="phone"></div>
    <aside id="panel" lang="en" aria-label="Dev panel"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
