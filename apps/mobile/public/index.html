<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/180.png" />
    <meta name="mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-title" content="Pet Friends" />
    <meta
      name="theme-color"
      content="#f2f2f7"
      data-scheme="light"
      media="(prefers-color-scheme: light)"
    />
    <meta
      name="theme-color"
      content="#000000"
      data-scheme="dark"
      media="(prefers-color-scheme: dark)"
    />
    <style>
      html {
        color-scheme: light dark;
        overscroll-behavior: none;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f2f2f7, #000000);
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Pet Friends Map needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
