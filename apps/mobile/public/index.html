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
      @media (prefers-reduced-motion: no-preference) {
        .rising {
          animation: rise 180ms ease-out;
        }
      }
      @keyframes rise {
        from {
          opacity: 0;
          transform: translateY(25px);
        }
      }
      input {
        text-overflow: ellipsis;
      }
      /* React Native's defaults, for the elements of src/lib/platform/bare. In a layer, so that any utility class wins. */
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
        .plain-line,
        .plain-line .plain-text {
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
    <style>
      /* Shown until the script arrives, in the header band's colours. */
      #splash {
        flex: 1;
        display: grid;
        place-content: center;
        gap: 8px;
        text-align: center;
        font-family: ui-rounded, system-ui, sans-serif;
        background: #a7c5eb;
        color: #1c3a78;
      }
      #splash b {
        font-size: 2rem;
      }
      @media (prefers-color-scheme: dark) {
        #splash {
          background: #22375a;
          color: #e6eefb;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Pet Trade needs JavaScript.</noscript>
    <div id="root">
      <div id="splash" role="status"><b>Pet Trade</b>Loading…</div>
    </div>
  </body>
</html>
