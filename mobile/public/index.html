<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#133767" />
    <meta name="color-scheme" content="dark" />
    <meta name="apple-mobile-web-app-title" content="Installation" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/180.png" />
    <title>Smart Home Installation</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        /* A pull past the top of a list would reload the app. */
        overscroll-behavior: none;
        background: #0b0f19;
      }
      #root {
        display: flex;
      }
      /* As on a phone, an icon keeps its size beside long text. */
      svg {
        flex-shrink: 0;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
