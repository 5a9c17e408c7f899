<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#FFFFFF" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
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
      /* React Native's defaults, for the kit's web twins. `:where` lets any other style win. */
      :where(.box, .text) {
        position: relative;
        box-sizing: border-box;
        margin: 0;
        border: 0 solid black;
        padding: 0;
        background-color: transparent;
        text-decoration: none;
      }
      :where(.box) {
        z-index: 0;
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-content: flex-start;
        align-items: stretch;
        min-width: 0;
        min-height: 0;
      }
      :where(.text) {
        display: inline;
        font-weight: normal;
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      :where(.one-line, .clamped) {
        max-width: 100%;
        overflow: clip;
        text-overflow: ellipsis;
      }
      :where(.one-line) {
        white-space: nowrap;
      }
      :where(.clamped) {
        display: -webkit-box;
        -webkit-box-orient: vertical;
      }
      :where(.touchable) {
        cursor: pointer;
        touch-action: manipulation;
      }
      .icon {
        display: block;
        width: 1em;
        height: 1em;
        font-family: material;
        line-height: 1;
        user-select: none;
      }
      /* react-native-web takes the role from a dialog under another, but leaves it modal. */
      body > div:has(~ div [aria-modal]) [aria-modal] {
        visibility: hidden;
      }
      /* It grows with its text, as on a phone. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use this app.</noscript>
    <div id="root"></div>
  </body>
</html>
