<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width,initial-scale=1" />
    <title>Color Grading</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        overflow: hidden;
        background: #000;
        color-scheme: dark;
      }
      #root {
        display: flex;
        width: min(100vw, 390px);
        height: min(100vh, 844px);
        overflow: hidden;
        outline: 1px solid #333;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/environment.js"></script>
    <script src="/vendor/canvaskit-wasm/bin/full/canvaskit.js"></script>
    <script type="module">
      // `entry` selects another entry point, for the render command and benchmarks. `release` turns off development checks.
      const options = new URLSearchParams(location.search);
      const entry = encodeURI(options.get('entry') ?? 'dev/preview/main');
      const src = `${location.origin}/${entry}.bundle?platform=web&dev=${!options.has('release')}&minify=false`;
      // Skia reads the CanvasKit global at import time, so the bundle loads after initialization.
      globalThis.CanvasKit = await CanvasKitInit();
      document.body.append(Object.assign(document.createElement('script'), { src }));
    </script>
  </body>
</html>
