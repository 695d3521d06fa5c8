<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#05060A" />
    <meta name="color-scheme" content="dark" />
    <meta name="description" content="Solves microeconomics problems offline, with the steps and the figure." />
    <title>Economics Problem Solver</title>
    <link rel="icon" href="icon-192.png" />
    <link rel="apple-touch-icon" href="icon-192.png" />
    <link rel="manifest" href="manifest.json" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        background: #05060a;
      }
      body {
        overflow: hidden;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      /* The base styles of src/components/primitives.web.tsx. In a layer, they give way to every other rule. */
      @layer primitives {
        .box {
          display: flex;
          flex-direction: column;
          flex-shrink: 0;
          align-content: flex-start;
          min-width: 0;
          min-height: 0;
          isolation: isolate;
        }
        .box,
        .words {
          position: relative;
          box-sizing: border-box;
          border: 0 solid;
        }
        .words {
          text-align: start;
          white-space: pre-wrap;
          overflow-wrap: break-word;
          min-width: 0;
        }
        .one-line {
          overflow: hidden;
          white-space: nowrap;
          text-overflow: ellipsis;
        }
        .clamped {
          display: -webkit-box;
          -webkit-box-orient: vertical;
          overflow: hidden;
        }
        .icon::before {
          content: attr(data-glyph);
        }
      }
      :not(input, textarea):focus-visible {
        outline: 2px solid #35ff88;
      }
      [data-touchable] {
        transition: transform 120ms cubic-bezier(0.3, 1.6, 0.6, 1);
      }
      [data-touchable]:active {
        transform: scale(0.97);
        opacity: 0.85;
      }
      [data-touchable][aria-disabled='true'] {
        transform: none;
        opacity: 0.4;
      }
      @media (prefers-reduced-motion: reduce) {
        [data-touchable]:active {
          transform: none;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root" role="main"></div>
  </body>
</html>
