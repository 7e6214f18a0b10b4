<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FFFFFF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#000000" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <style>
      /* These show before the script loads. They repeat src/constants/palette.ts. */
      html {
        --page: #ffffff;
        --text: #000000;
      }
      @media (prefers-color-scheme: dark) {
        html {
          --page: #000000;
          --text: #ffffff;
        }
      }
      html,
      body,
      #root {
        height: 100%;
        background: var(--page);
        color: var(--text);
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      noscript,
      #insecure {
        padding: 32px;
        font:
          17px/22px system-ui,
          sans-serif;
        text-align: center;
      }
      #insecure:not([hidden]) + #root {
        display: none;
      }
      /* A slider's own input is transparent, so its parent wears the ring. */
      :focus-visible,
      div:has(> input[type='range']:focus-visible) {
        outline: 2px solid var(--text);
        outline-offset: 2px;
      }
    </style>
  </head>
  <body>
    <noscript>Snug needs JavaScript: it compresses your files here, in the browser.</noscript>
    <p id="insecure" hidden>
      Snug works only at an https address or on localhost, so open it there.
    </p>
    <div id="root"></div>
    <script>
      // Browsers give their encoders and file storage to secure pages only.
      if (!isSecureContext) document.getElementById('insecure').hidden = false;
    </script>
  </body>
</html>
