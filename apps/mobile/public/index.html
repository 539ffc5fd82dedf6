<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="description" content="Calculators and a profit tracker for matched and value betting." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#f3efe6" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#0c0b0a" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* The theme's page colour, painted before the app loads. */
      html {
        background: #f3efe6;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0c0b0a;
        }
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Matched Betting Tracker needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
