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
        <link rel="manifest" href="/app/manifest.webmanifest" />
        <link rel="apple-touch-icon" href="/app/icon-192.png" />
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
                text-wrap-style: pretty;
            }
            #root {
                display: flex;
            }
            /* Half inside, since cards clip what lies outside. A field's box shows its own. */
            :focus-visible:not(input, textarea) {
                outline: 4px solid CanvasText;
                outline-offset: -2px;
            }
            h1:focus-visible:not(input) {
                outline: none;
            }
        </style>
    </head>
    <body>
        <noscript>請開啟 JavaScript。Please turn on JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>
