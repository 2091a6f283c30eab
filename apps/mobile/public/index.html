<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#ffffff" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#221c16" media="(prefers-color-scheme: dark)" />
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
      /* Shown until the script arrives, in the header's colours. */
      #splash {
        flex: 1;
        display: grid;
        place-content: center;
        justify-items: center;
        gap: 8px;
        font-family: ui-rounded, system-ui, sans-serif;
        background: #ffffff;
        color: #825500;
      }
      #splash b {
        font-size: 2rem;
      }
      @media (prefers-color-scheme: dark) {
        #splash {
          background: #221c16;
          color: #ecc88e;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Pet Trade needs JavaScript.</noscript>
    <div id="root">
      <div id="splash" role="status"><img src="/splash.png" alt="" width="88" height="88" /><b>Pet Trade</b>Loading…</div>
    </div>
  </body>
</html>
