// Draws the app's icons and writes them beside this file: npx tsx assets/render.ts
import path from 'node:path';

import { chromium } from '@playwright/test';

const SIZE_PX = 1024;

interface Palette {
  line: string;
  highlight: string;
  body: string;
  shadow: string;
}

const GREEN: Palette = {
  line: '#dcfce7',
  highlight: '#86efac',
  body: '#4ade80',
  shadow: '#16a34a',
};
const WHITE: Palette = { line: '#fff', highlight: '#fff', body: '#fff', shadow: '#fff' };

/** A plumb bob over its mark. It fits a circle of radius 420 around the origin. */
const drawPlumbBob = ({ line, highlight, body, shadow }: Palette, lineTopY: number): string => `
  <path d="M0 ${lineTopY}V-250" stroke="${line}" stroke-width="16" stroke-linecap="round"/>
  <rect x="-46" y="-262" width="92" height="62" rx="18" fill="${highlight}"/>
  <path d="M-62-184H62L168-92Q180-82 180-66H-180Q-180-82-168-92Z" fill="${shadow}"/>
  <path d="M-62-184H24L66-66H-180Q-180-82-168-92Z" fill="${body}"/>
  <path d="M-62-184H-24L-66-66H-180Q-180-82-168-92Z" fill="${highlight}"/>
  <path d="M-180-48H180L0 322Z" fill="${shadow}"/>
  <path d="M-180-48H66L0 322Z" fill="${body}"/>
  <path d="M-180-48H-66L0 322Z" fill="${highlight}"/>
  <path d="M-170 366H-48M48 366H170" stroke="${shadow}" stroke-width="16" stroke-linecap="round"/>
  <circle cy="366" r="15" fill="${line}"/>`;

const drawIcon = (plumbBob: string, scale: number, background = 'none'): string => `
  <svg viewBox="-512 -512 1024 1024" width="${SIZE_PX}" height="${SIZE_PX}" style="display:block">
    <rect x="-512" y="-512" width="1024" height="1024" fill="${background}"/>
    <g transform="scale(${scale})">${plumbBob}</g>
  </svg>`;

// Android masks an adaptive icon to a circle as small as 61% of the image's width.
const ICONS = {
  'icon.png': drawIcon(drawPlumbBob(GREEN, -520), 1, '#0a0a0a'),
  'adaptive-icon.png': drawIcon(drawPlumbBob(GREEN, -800), 0.66),
  'monochrome-icon.png': drawIcon(drawPlumbBob(WHITE, -400), 0.62),
  'splash-icon.png': drawIcon(drawPlumbBob(GREEN, -400), 1),
};

const renderIcons = async (): Promise<void> => {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
  });
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  for (const [fileName, svg] of Object.entries(ICONS)) {
    await page.setContent(`<body style="margin:0">${svg}</body>`);
    await page.screenshot({ path: path.join(__dirname, fileName), omitBackground: true });
  }
  await browser.close();
};

void renderIcons();
