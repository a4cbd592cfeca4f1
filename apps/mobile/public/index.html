<!doctype html>
<html lang="zh-TW">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
        <meta name="color-scheme" content="light dark" />
        <meta name="referrer" content="no-referrer" />
        <title>%WEB_TITLE%</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                margin: 0;
                overflow: hidden;
                font-synthesis: none;
            }
            #root {
                display: flex;
            }
        </style>
    </head>
    <body>
        <noscript>請開啟 JavaScript。Please turn on JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>
