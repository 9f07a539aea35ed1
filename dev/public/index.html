<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tallyslip</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="root" class="screen">
      <div id="second-tab" class="notice" hidden>
        <h1>Tallyslip is open in another tab</h1>
        <p>A browser lets one tab at a time open the database. Close the other to go on here.</p>
      </div>
    </div>
  </body>
</html>
