<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #splash {
        flex: 1;
        display: grid;
        place-items: center;
        background: #cf4a00;
        color: #fff;
        font:
          bold 22px system-ui,
          sans-serif;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #121316;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"><div id="splash">Endurance Quest is loading…</div></div>
  </body>
</html>
