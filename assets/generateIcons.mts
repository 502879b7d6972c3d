// Renders every app icon from icon.svg. Run with `npx tsx assets/generateIcons.mts`.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const PROJECT_ROOT = path.resolve(import.meta.dirname, '..');
const WEB_DIRECTORY = path.join(PROJECT_ROOT, 'web/public');
const IOS_DIRECTORY = path.join(PROJECT_ROOT, 'ios/Twolobe/Images.xcassets');
const ANDROID_DIRECTORY = path.join(PROJECT_ROOT, 'android/app/src/main/res');

const PAGE_COLOR = '#0d1015';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ANDROID_LAYER_DP = 108;
const ANDROID_NOTIFICATION_DP = 24;
const IOS_LAUNCH_LOGO_POINTS = 160;

// In icon.svg's units the artwork is centered on (50, 50) and fits a circle of diameter 107.
const ARTWORK_CENTER = 50;
// Each canvas size keeps that circle inside the area that the platform's mask never crops.
const IOS_CANVAS_SIZE = 140;
const MASKABLE_CANVAS_SIZE = 150;
const ANDROID_CANVAS_SIZE = 200;
const NOTIFICATION_CANVAS_SIZE = 107;

const iconSvg = await readFile(path.join(import.meta.dirname, 'icon.svg'), 'utf8');

function renderIcon(pixelSize: number) {
  return sharp(Buffer.from(iconSvg)).resize(pixelSize);
}

/** Renders the artwork without its tile, centered on a transparent `canvasSize` square. */
function renderArtwork(canvasSize: number, pixelSize: number) {
  const origin = ARTWORK_CENTER - canvasSize / 2;
  const svg = iconSvg
    .replace(/<rect [^>]*>/, '')
    .replace(/viewBox="[^"]*"/, `viewBox="${origin} ${origin} ${canvasSize} ${canvasSize}"`);
  return sharp(Buffer.from(svg)).resize(pixelSize);
}

/** Renders a square without an alpha channel, for platforms that apply their own mask. */
function renderOpaqueIcon(canvasSize: number, pixelSize: number) {
  return renderArtwork(canvasSize, pixelSize).flatten({ background: PAGE_COLOR });
}

async function writePng(filePath: string, image: ReturnType<typeof sharp>) {
  await mkdir(path.dirname(filePath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(filePath);
}

await writePng(`${WEB_DIRECTORY}/icon-192.png`, renderIcon(192));
await writePng(`${WEB_DIRECTORY}/icon-512.png`, renderIcon(512));
await writePng(
  `${WEB_DIRECTORY}/icon-maskable-512.png`,
  renderOpaqueIcon(MASKABLE_CANVAS_SIZE, 512),
);
await writePng(`${WEB_DIRECTORY}/apple-touch-icon.png`, renderOpaqueIcon(IOS_CANVAS_SIZE, 180));
await writeFile(`${WEB_DIRECTORY}/icon.svg`, iconSvg);

await writePng(
  `${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
  renderOpaqueIcon(IOS_CANVAS_SIZE, 1024),
);
for (const scale of [2, 3]) {
  await writePng(
    `${IOS_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    renderArtwork(IOS_CANVAS_SIZE, IOS_LAUNCH_LOGO_POINTS * scale),
  );
}

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  await writePng(
    `${ANDROID_DIRECTORY}/mipmap-${density}/ic_launcher_foreground.png`,
    renderArtwork(ANDROID_CANVAS_SIZE, ANDROID_LAYER_DP * scale),
  );
  // Android draws only the alpha channel of a notification icon.
  await writePng(
    `${ANDROID_DIRECTORY}/drawable-${density}/ic_notification.png`,
    renderArtwork(NOTIFICATION_CANVAS_SIZE, ANDROID_NOTIFICATION_DP * scale),
  );
}
