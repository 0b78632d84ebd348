<!doctype html>
<html lang="en-CA">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Tuque</title>
    <style>
      :root {
        color-scheme: light dark;
        background: light-dark(#f1f3f7, #0c121e);
      }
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
    </style>
    <script>
      // Applies the stored theme before the first paint. The key is written by state/settings.ts.
      const theme = JSON.parse(localStorage.getItem('tuque:settings:current'))?.data?.theme;
      if (theme === 'light' || theme === 'dark') document.documentElement.style.colorScheme = theme;
    </script>
  </head>
  <body>
    <noscript>Tuque needs JavaScript. <span lang="fr-CA">Tuque a besoin de JavaScript.</span></noscript>
    <div id="root"></div>
  </body>
</html>
