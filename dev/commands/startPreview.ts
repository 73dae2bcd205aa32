import { startPreviewServer } from '../preview/startPreviewServer';

const DEFAULT_PORT = 8080;

void startPreviewServer(Number(process.env.PREVIEW_PORT ?? DEFAULT_PORT)).then((previewUrl) => {
  console.log(`Preview: ${previewUrl} (the first load builds the bundle, which takes a minute)`);
});
