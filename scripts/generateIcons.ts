// Renders the icons and splash images in assets/images from cat.svg.
import { chromium } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import which from 'which';

const IMAGE_DIRECTORY = path.join(__dirname, '../assets/images');
const SIZE_PX = 1024;

// Android crops adaptive icons and splash images to a circle, of which 61% is always visible.
const ANDROID_SAFE_SCALE = 0.58;
const IOS_SCALE = 0.88;

const DARK_COLORS = '--bars: #FF6B4A';
const MONOCHROME_COLORS = [
  ...['bars', 'fur', 'muzzle'].map((part) => `--${part}: white`),
  ...['ears', 'stripes', 'eyes', 'highlights', 'nose', 'mouth', 'tongue'].map(
    (part) => `--${part}: black`,
  ),
].join(';');

type Variant = {
  name: string;
  scale: number;
  /** Transparent when omitted. */
  background?: string;
  style?: string;
  /** Draws only the alpha channel, from the luminance of the drawing. */
  isMask?: boolean;
};

const VARIANTS: Variant[] = [
  { name: 'icon', scale: IOS_SCALE, background: 'linear-gradient(#FFF1DE, #FFDDB5)' },
  { name: 'icon-dark', scale: IOS_SCALE, style: DARK_COLORS },
  {
    name: 'icon-tinted',
    scale: IOS_SCALE,
    background: 'black',
    style: '--bars: white; --fur: #CCC; --stripes: #777; --ears: #777; filter: grayscale(1)',
  },
  { name: 'adaptive-foreground', scale: ANDROID_SAFE_SCALE },
  {
    name: 'adaptive-monochrome',
    scale: ANDROID_SAFE_SCALE,
    style: MONOCHROME_COLORS,
    isMask: true,
  },
  { name: 'splash', scale: IOS_SCALE },
  { name: 'splash-dark', scale: IOS_SCALE, style: DARK_COLORS },
];

function createHtml(drawing: string, { scale, background, style = '', isMask }: Variant): string {
  const offset = (1 - scale) * 50;
  const group = `<g transform="translate(${offset} ${offset}) scale(${scale})" style="${style}">${drawing}</g>`;
  const content = isMask
    ? `<mask id="shape">${group}</mask><rect width="100" height="100" mask="url(#shape)" />`
    : group;
  return `<body style="margin: 0; background: ${background ?? 'none'}">
    <svg viewBox="0 0 100 100" style="display: block">${content}</svg>`;
}

async function generateIcons(): Promise<void> {
  const drawing = await readFile(path.join(IMAGE_DIRECTORY, 'cat.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: await which('chromium') });
  try {
    const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
    for (const variant of VARIANTS) {
      await page.setContent(createHtml(drawing, variant));
      await page.screenshot({
        path: path.join(IMAGE_DIRECTORY, `${variant.name}.png`),
        omitBackground: !variant.background,
      });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
