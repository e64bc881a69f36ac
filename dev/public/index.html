<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
    <style>
      html {
        height: 100%;
        color-scheme: light dark;
        font:
          16px/1.35 Roboto,
          system-ui,
          sans-serif;
        background: light-dark(#e4e9e5, #202623);
      }
      /* The body is the phone. Its transform keeps dialogs, which are fixed, inside it. */
      body {
        height: 100%;
        margin: 0;
        transform: translate(0);
      }
      #root {
        display: flex;
        flex-direction: column;
        height: 100%;
        overflow: hidden;
      }
      #panel {
        display: none;
      }
      #panel fieldset {
        display: flex;
        flex-wrap: wrap;
        gap: 6px;
        margin: 0 0 12px;
        border: 1px solid gray;
        border-radius: 8px;
      }
      #panel ol {
        margin: 0;
        font-size: 13px;
      }
      #panel button {
        min-height: 32px;
      }
      #toast {
        position: fixed;
        z-index: 10000;
        inset: 8px 8px auto;
      }
      #tray {
        order: -1;
        max-height: 25%;
        overflow: auto;
      }
      #tray article,
      #toast p {
        margin: 6px;
        padding: 10px 16px;
        border-radius: 14px;
        color: white;
        background: #25302a;
      }
      #tray button {
        min-height: 48px;
        padding: 0 16px 0 0;
        border: 0;
        font: inherit;
        text-align: left;
        color: inherit;
        background: none;
      }
      #tray button:first-child {
        display: grid;
        width: 100%;
      }
      #toast {
        display: grid;
        justify-content: center;
        pointer-events: none;
      }
      #announcement {
        position: fixed;
        top: 0;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
      }
      .wheel {
        box-sizing: border-box;
        width: 100%;
        padding: 12px;
        border: 1.5px solid gray;
        border-radius: 12px;
        font: inherit;
        font-size: 24px;
      }
      @media (min-width: 800px) {
        html {
          display: grid;
          align-items: center;
          justify-content: center;
        }
        body {
          width: 390px;
          height: min(844px, 100vh - 40px);
          margin-right: 360px;
          border-radius: 4px;
          box-shadow: 0 0 0 10px #1a211d;
        }
        #panel {
          display: block;
          position: fixed;
          inset: 0 auto 0 430px;
          width: 320px;
          overflow: auto;
        }
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <div id="toast" role="status"></div>
    <div id="announcement" role="status"></div>
  </body>
</html>
