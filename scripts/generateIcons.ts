import {mkdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import sharp, {type Sharp} from 'sharp';
import {LIGHT_COLORS} from '@/shared/theme/colors';

const SOURCE_DIRECTORY = 'assets/brand';
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Bikam/Images.xcassets';

const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SCALES = [2, 3];

/** The icon sources use Android's adaptive canvas of 108 units, of which a launcher shows the central 72. */
const LAUNCHER_VIEW_BOX = '18 18 72 72';
const NOTIFICATION_VIEW_BOX = '26 25 56 56';

interface ImageSpec {
  sourceFile: string;
  /** Width and height at scale 1. */
  size: number;
  /** Replaces the source's view box. */
  viewBox?: string;
}

const LAUNCHER_ICON = {sourceFile: 'icon.svg', viewBox: LAUNCHER_VIEW_BOX};
const SPLASH_WORDMARK = {sourceFile: 'wordmark.svg', size: 288};

const ANDROID_IMAGES = [
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    sourceFile: 'icon.svg',
    size: 108,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    sourceFile: 'icon-monochrome.svg',
    size: 108,
  },
  {
    type: 'drawable',
    name: 'ic_notification',
    sourceFile: 'icon-monochrome.svg',
    size: 24,
    viewBox: NOTIFICATION_VIEW_BOX,
  },
  {type: 'drawable', name: 'splash_wordmark', ...SPLASH_WORDMARK},
];

async function renderImage(
  {sourceFile, size, viewBox}: ImageSpec,
  scale: number,
): Promise<Sharp> {
  const source = await readFile(
    path.join(SOURCE_DIRECTORY, sourceFile),
    'utf8',
  );
  const sizePixels = size * scale;
  const svg = source.replace(
    /viewBox="(.+?)"/,
    `viewBox="${viewBox ?? '$1'}" width="${sizePixels}" height="${sizePixels}"`,
  );
  return sharp(Buffer.from(svg));
}

/** Has no alpha channel, which the App Store rejects. */
async function renderLauncherIcon(sizePixels: number): Promise<Sharp> {
  const image = await renderImage({...LAUNCHER_ICON, size: sizePixels}, 1);
  return image.flatten({background: LIGHT_COLORS.header});
}

/** Android 7 applies no mask of its own. */
async function renderLegacyLauncherIcon(sizePixels: number): Promise<Sharp> {
  const image = await renderLauncherIcon(sizePixels);
  const mask = `<svg width="${sizePixels}" height="${sizePixels}"><circle cx="50%" cy="50%" r="48%"/></svg>`;
  return image.composite([{input: Buffer.from(mask), blend: 'dest-in'}]);
}

async function writeImage(outputPath: string, image: Sharp): Promise<void> {
  await mkdir(path.dirname(outputPath), {recursive: true});
  await image.png({compressionLevel: 9}).toFile(outputPath);
}

async function generateAndroidImages(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writeImage(
      `${ANDROID_DIRECTORY}/mipmap-${density}/ic_launcher.png`,
      await renderLegacyLauncherIcon(48 * scale),
    );
    for (const {type, name, ...spec} of ANDROID_IMAGES) {
      await writeImage(
        `${ANDROID_DIRECTORY}/${type}-${density}/${name}.png`,
        await renderImage(spec, scale),
      );
    }
  }
}

async function generateIosImages(): Promise<void> {
  await writeImage(
    `${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    await renderLauncherIcon(1024),
  );
  for (const scale of IOS_SCALES) {
    await writeImage(
      `${IOS_DIRECTORY}/SplashWordmark.imageset/SplashWordmark@${scale}x.png`,
      await renderImage(SPLASH_WORDMARK, scale),
    );
  }
}

generateAndroidImages().then(generateIosImages);
