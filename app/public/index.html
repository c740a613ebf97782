<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Collaborative notes that work offline" />
    <meta name="theme-color" content="#F5F2EB" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#131614" media="(prefers-color-scheme: dark)" />
    <meta name="build-number" content="0" />
    <title>Sheaf</title>
    <link rel="icon" href="/icons/logo.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="stylesheet" href="/fonts/fonts.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #f5f2eb;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #131614;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Sheaf needs JavaScript. Turn it on for this site, then reload.</noscript>
    <div id="root"></div>
  </body>
</html>
