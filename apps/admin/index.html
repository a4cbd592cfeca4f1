<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <link rel="icon" href="data:," />
        <title>Content admin · Medication Reminder</title>
        <script type="module" src="/admin/main.js"></script>
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>
