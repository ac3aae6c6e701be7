<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Inkcue</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./shell/shell.css" />
  </head>
  <body>
    <main id="app"></main>
    <div id="splash-screen" role="status">
      <strong>Inkcue</strong>
      <p id="splash-message"></p>
    </div>
    <div id="privacy-overlay" hidden></div>
    <footer id="developer-bar"></footer>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
