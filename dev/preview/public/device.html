<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Five Side</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/device.css" />
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/device/index.bundle?platform=web"></script>
  </body>
</html>
