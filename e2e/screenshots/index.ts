import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Browser } from 'playwright-core';

import { LANGUAGES, THEME_IDS } from '@/domain/settings';

import type { Scene } from './scene';
import { launchBrowser } from '../support/browser';
import { openPhone, type PhoneOptions } from '../support/phone';
import { startPreviewServer } from '../support/server';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const ANIMATION_MILLISECONDS = 700;
const CONCURRENT_PHONE_COUNT = 3;

type Variant = PhoneOptions & { name: string };

const COMMON_VARIANTS: Variant[] = LANGUAGES.flatMap((language) => [
  { name: `${language}-light`, language },
  { name: `${language}-dark`, language, colorScheme: 'dark' },
]);

const MAIN_SCENE_VARIANTS: Variant[] = LANGUAGES.flatMap((language) => [
  { name: `${language}-small`, language, size: 'small' },
  { name: `${language}-large`, language, size: 'large' },
]);

const THEME_VARIANTS: Variant[] = THEME_IDS.slice(1).map((themeId) => ({
  name: `theme-${themeId}`,
  themeId,
  isPremium: true,
}));

function listVariants(scene: Scene): Variant[] {
  if (!scene.isMain) return COMMON_VARIANTS;
  const hasTheme = scene.options.journal === 'demo';
  return [...COMMON_VARIANTS, ...MAIN_SCENE_VARIANTS, ...(hasTheme ? THEME_VARIANTS : [])];
}

async function loadScenes(): Promise<Scene[]> {
  const modules: { scenes: Scene[] }[] = await Promise.all(
    readdirSync(SCENE_DIRECTORY).map((fileName) => import(path.join(SCENE_DIRECTORY, fileName))),
  );
  return modules.flatMap((module) => module.scenes);
}

async function captureScene(browser: Browser, serverUrl: string, scene: Scene, variant: Variant) {
  const phone = await openPhone(browser, serverUrl, { ...scene.options, ...variant });
  phone.page.on('pageerror', (error) => console.error(`${scene.name}: ${error.stack}`));

  async function capture(stateName: string) {
    await phone.page.waitForTimeout(ANIMATION_MILLISECONDS);
    const fileName = `${scene.name}-${stateName}.png`;
    await phone.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant.name, fileName) });
  }

  try {
    await scene.run(phone, capture);
    console.log(`${variant.name}/${scene.name}`);
  } catch (error) {
    console.error(`${variant.name}/${scene.name} failed:`, error);
    process.exitCode = 1;
    await capture('failure');
  }
  await phone.close();
}

/** `--scene` and `--variant` are regular expressions that select by name. */
async function captureScreenshots() {
  const { values: filters } = parseArgs({
    options: { scene: { type: 'string', default: '' }, variant: { type: 'string', default: '' } },
  });
  const pendingJobs = (await loadScenes())
    .flatMap((scene) => listVariants(scene).map((variant) => ({ scene, variant })))
    .filter(
      ({ scene, variant }) =>
        scene.name.match(filters.scene) && variant.name.match(filters.variant),
    );
  const browser = await launchBrowser();
  const server = await startPreviewServer();
  try {
    const runPendingJobs = async () => {
      for (let job = pendingJobs.shift(); job; job = pendingJobs.shift()) {
        await captureScene(browser, server.url, job.scene, job.variant);
      }
    };
    await Promise.all(Array.from({ length: CONCURRENT_PHONE_COUNT }, runPendingJobs));
  } finally {
    await browser.close();
    server.stop();
  }
}

void captureScreenshots();
