<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Benchmark baseline</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <script type="module" src="./baseline.js"></script>
  </body>
</html>
