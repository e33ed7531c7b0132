<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      /* react-native-web needs a full-height root, and scrolls inside it. */
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }

      /* The splash screen, shown until the app's first render. */
      #root:empty {
        background: #f5f7fa url(/app/mark.svg) center / 120px no-repeat;
      }
      @media (prefers-color-scheme: dark) {
        #root:empty {
          background-color: #0a0e14;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Включите JavaScript. <span lang="en">Please enable JavaScript.</span></noscript>
    <div id="root"></div>
  </body>
</html>
