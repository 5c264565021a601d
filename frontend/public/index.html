<!doctype html>
<html lang="tr">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Local City Life</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        flex: 1;
      }
      /* React Navigation hides the screens behind with display: none, which loses a list's place,
         and the other tabs not at all, which leaves them in the keyboard's path. */
      [aria-hidden='true'][style*='display: none'],
      [aria-hidden='true'][style*='z-index: -1'] {
        display: flex !important;
        visibility: hidden;
      }
      /* A card that is recycled or changes then repaints only itself. */
      article[role='article'] {
        contain: content;
      }
      [data-testid='feed'] {
        will-change: scroll-position;
        background: white;
      }
      .shared {
        flex: 1;
        overflow: auto;
        padding: 15px max(15px, 50% - 305px);
        font:
          16px/1.5 system-ui,
          sans-serif;
        overflow-wrap: anywhere;
      }
      .shared p {
        white-space: pre-wrap;
      }
      .shared img {
        display: block;
        max-width: 100%;
        margin-top: 15px;
        border-radius: 12px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
