import assert from 'node:assert/strict';
import { after, afterEach, before } from 'node:test';

import type { Browser } from 'playwright-core';

import { launchBrowser } from './browser';
import { openPhone, type Phone, type PhoneOptions } from './phone';
import { startPreviewServer, type PreviewServer } from './server';

/**
 * Runs Chromium and the preview for one test file. A test fails when a phone that it opened threw
 * an uncaught error, or requested a URL beyond the preview server.
 */
export function setUpPreview() {
  let browser: Browser | undefined;
  let server: PreviewServer | undefined;
  const phones: Phone[] = [];

  before(async () => {
    browser = await launchBrowser();
    server = await startPreviewServer();
  });

  after(async () => {
    server?.stop();
    await browser?.close();
  });

  afterEach(async () => {
    const testPhones = phones.splice(0);
    for (const phone of testPhones) await phone.close();
    for (const { externalUrls, pageErrors } of testPhones) {
      assert.deepEqual(externalUrls, [], 'The app requested a URL beyond the preview server.');
      assert.deepEqual(pageErrors, [], 'The app threw an uncaught error.');
    }
  });

  return {
    async openPhone(options?: PhoneOptions): Promise<Phone> {
      assert.ok(browser && server, 'openPhone was called before the preview started.');
      const phone = await openPhone(browser, server.url, options);
      phones.push(phone);
      return phone;
    },
  };
}
