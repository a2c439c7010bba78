<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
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
      /* On Linux, react-native-web falls back to Arial, which is unlike a phone's system font. */
      #root * {
        font-family: -apple-system, BlinkMacSystemFont, Inter, system-ui, sans-serif;
      }
      /* Yoga lets text shrink below its longest word; CSS does so only with this. */
      :where([dir="auto"]) {
        min-width: 0;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
