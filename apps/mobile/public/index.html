<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="Adopt Me item values, a Win/Fair/Lose calculator and a trading centre." />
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
      /* React Native's defaults, for the bare elements of src/lib/web. In a layer, so that any utility class wins. */
      @layer plain {
        .plain-view {
          position: relative;
          z-index: 0;
          display: flex;
          flex-direction: column;
          flex-shrink: 0;
          align-content: flex-start;
          min-width: 0;
          min-height: 0;
        }
        button.plain-view {
          align-items: stretch;
          touch-action: manipulation;
        }
        button.plain-view:enabled {
          cursor: pointer;
        }
        .plain-text {
          position: relative;
          text-align: start;
          white-space: pre-wrap;
          overflow-wrap: break-word;
          unicode-bidi: plaintext;
        }
        .plain-line {
          max-width: 100%;
          overflow: hidden;
          text-overflow: ellipsis;
          white-space: nowrap;
        }
        /* Each positioned element is a layer to paint. Inside what changes on every tap or key, a view says `relative` if it must be. */
        .unlayered :is(.plain-view, .plain-text) {
          position: static;
          z-index: auto;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Pet Trade needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
