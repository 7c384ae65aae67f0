<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Cat Meow Diary</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/page.css" />
    <link rel="stylesheet" href="/frame.css" />
    <script>
      // Where console.timeStamp exists, React's development build logs a diff of all changed props
      // for the browser's profiler. For a list of 20,000 entries that takes most of a minute.
      console.timeStamp = undefined;
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
