<!doctype html>
<html lang="ar" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>الدروس العلمية</title>
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FAFAFA" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#121212" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/icon-192.png" />
    <link rel="apple-touch-icon" href="/icons/icon-192.png" />
    <style>
      html {
        background: #fafafa;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #121212;
        }
      }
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
        flex: 1;
      }
      /* The stack takes a covered screen out of the layout. Its list would then measure every row
         as empty, draw them all, and lose its place. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>يحتاج التطبيق إلى JavaScript. فعِّله في إعدادات المتصفح، ثم أعد فتح الصفحة.</noscript>
    <div id="root"></div>
  </body>
</html>
