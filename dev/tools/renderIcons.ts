/** Renders the app icon, its Android variants and the splash images to assets/. */
import { chromium } from '@playwright/test';

import { PALETTES } from '@/src/constants/theme';

import { CHROMIUM_OPTIONS } from './chromiumOptions';

const { light, dark } = PALETTES;

type SceneColors = { sky: string; sun?: string; sea: string };
const LIGHT_SCENE = { sky: light.primaryContainer, sun: light.severity[2], sea: light.primary };
const DARK_SCENE = { sky: dark.primaryContainer, sun: dark.severity[3], sea: dark.primary };

/** A sun over a level sea, in a 100 × 100 box. The sea extends past the box for Android's mask. */
function drawScene({ sky, sun, sea }: SceneColors): string {
  return `<rect x="-50" y="-50" width="200" height="200" fill="${sky}"/>
    <circle cx="50" cy="47" r="22" fill="${sun}"/>
    <rect x="-50" y="57" width="200" height="100" fill="${sky}"/>
    <g fill="${sea}">
      <rect x="-50" y="57" width="200" height="100" opacity=".5"/>
      <path d="M-50 70Q-25 78 0 70T50 70T100 70T150 70V150H-50Z" opacity=".55"/>
      <path d="M-50 84Q-25 76 0 84T50 84T100 84T150 84V150H-50Z"/>
    </g>`;
}

function drawRoundScene(colors: SceneColors): string {
  return `<clipPath id="disc"><circle cx="50" cy="50" r="50"/></clipPath>
    <g clip-path="url(#disc)">${drawScene(colors)}</g>`;
}

/** Android tints this by its alpha channel, for themed icons and notifications. */
const SILHOUETTE = `<path d="M24 46a26 26 0 0 1 52 0Z" fill="white"/>
  <path d="M10 57H90M22 73q7-5 14 0t14 0t14 0t14 0" fill="none" stroke="white" stroke-width="7" stroke-linecap="round"/>`;

// An adaptive icon shows the central two thirds of its image.
const IMAGES = [
  { name: 'icon', size: 1024, viewBox: '0 0 100 100', svg: drawScene(LIGHT_SCENE) },
  { name: 'adaptive-icon', size: 1024, viewBox: '-25 -25 150 150', svg: drawScene(LIGHT_SCENE) },
  { name: 'monochrome-icon', size: 1024, viewBox: '-45 -45 190 190', svg: SILHOUETTE },
  { name: 'notification-icon', size: 96, viewBox: '0 0 100 100', svg: SILHOUETTE },
  { name: 'splash-light', size: 512, viewBox: '0 0 100 100', svg: drawRoundScene(LIGHT_SCENE) },
  { name: 'splash-dark', size: 512, viewBox: '0 0 100 100', svg: drawRoundScene(DARK_SCENE) },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_OPTIONS);
  const page = await browser.newPage();
  for (const { name, size, viewBox, svg } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="${viewBox}" style="display:block">${svg}</svg></body>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
