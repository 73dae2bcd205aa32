import sharp from 'sharp';

const BACKGROUND_COLOR = '#141414';
const IOS_CATALOG = 'ios/ColorGrading/Images.xcassets';

/** Draws the app's mark, three tone curves, on a square of `edge` pixels that is `viewEdge` units wide. */
function drawMark(edge: number, viewEdge: number) {
  const curves = ['#ff7a70', '#6ee7a0', '#6ea8ff'].map(
    (color, index) =>
      `<path transform="translate(0 ${(index - 1) * 11})" d="M-21 11C-2 11 2-11 21-11" stroke="${color}"/>`,
  );
  const viewBox = [-viewEdge / 2, -viewEdge / 2, viewEdge, viewEdge].join(' ');
  const attributes = `width="${edge}" height="${edge}" viewBox="${viewBox}" fill="none" stroke-width="4.5" stroke-linecap="round"`;
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${curves.join('')}</svg>`));
}

export async function generateIcons(): Promise<void> {
  await drawMark(1024, 76)
    .flatten({ background: BACKGROUND_COLOR })
    .toFile(`${IOS_CATALOG}/AppIcon.appiconset/icon.png`);
  await drawMark(480, 108).toFile(`${IOS_CATALOG}/LaunchMark.imageset/mark.png`);
  // An adaptive icon is 108 dp wide, and only its central 66 dp are never masked.
  await drawMark(432, 116).toFile('android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_foreground.png');
}
