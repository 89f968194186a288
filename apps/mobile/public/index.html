<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <!-- So that the page is not white while the script loads in dark mode. -->
    <meta name="color-scheme" content="light dark" />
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
      /* Hinted to whole pixels, the font's narrow space all but vanishes. Controls do not inherit this. */
      body,
      button,
      input,
      textarea {
        text-rendering: geometricPrecision;
      }
    </style>
  </head>
  <body>
    <noscript>Payables needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
