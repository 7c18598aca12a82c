<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Earshot preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./panel/panel.css" />
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="./panel/index.js"></script>
  </body>
</html>
