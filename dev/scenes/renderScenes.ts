// Renders scenes.html into scenes.json: one JPEG per scene, with the position of every word.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { chromium } from '@playwright/test';

import type { RecognizedLine } from '@/domain/reader/recognizedText';

const JPEG_QUALITY = 70;

/** Runs in the page. */
const measureLines = (section: Element): RecognizedLine[] => {
  const origin = section.getBoundingClientRect();
  return [...section.querySelectorAll('p')].map((paragraph) => {
    const line: RecognizedLine = [];
    const walker = document.createTreeWalker(paragraph, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const match of (node.textContent ?? '').matchAll(/\S+/g)) {
        const range = document.createRange();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        const box = range.getBoundingClientRect();
        const [x, y, width, height] = [
          box.x - origin.x,
          box.y - origin.y,
          box.width,
          box.height,
        ].map(Math.round);
        const text = node.parentElement?.dataset.recognized ?? match[0];
        line.push({ text, region: { x, y, width, height } });
      }
    }
    return line;
  });
};

const renderScenes = async (): Promise<void> => {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
  });
  const page = await browser.newPage();
  await page.goto(pathToFileURL(join(__dirname, 'scenes.html')).href);
  const scenes: Record<string, unknown> = {};
  for (const section of await page.locator('section').all()) {
    const jpeg = await section.screenshot({ type: 'jpeg', quality: JPEG_QUALITY });
    scenes[await section.evaluate((element) => element.id)] = {
      lines: await section.evaluate(measureLines),
      jpegBase64: jpeg.toString('base64'),
    };
  }
  await browser.close();
  await writeFile(join(__dirname, 'scenes.json'), `${JSON.stringify(scenes, null, 2)}\n`);
};

void renderScenes();
