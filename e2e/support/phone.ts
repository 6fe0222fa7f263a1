import type { Browser, Page } from 'playwright-core';

import { DOUBLE_TAP_MILLISECONDS } from '@/components/controls/taps';
import { getDigitSet, type Language, type ThemeId } from '@/domain/settings';
import { createI18n } from '@/i18n/createI18n';
import { localizeDigits } from '@/i18n/numbers';

/** 5 Ramadan 1448. */
const DEFAULT_NOW = '2027-02-12T21:41:00+03:00';
const TIMEOUT_MILLISECONDS = 90_000;

const PHONE_SIZES = {
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  large: { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
};

export interface PhoneOptions {
  /** Without a journal, the app starts with onboarding. */
  journal?: 'demo' | 'empty';
  language?: Language;
  colorScheme?: 'light' | 'dark';
  size?: keyof typeof PHONE_SIZES;
  themeId?: ThemeId;
  isPremium?: boolean;
  now?: string;
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;

function createPhone(page: Page, language: Language) {
  const { t } = createI18n(language);
  const digitSet = getDigitSet(language, 'arabicIndic');
  type Role = Parameters<Page['getByRole']>[0];

  /** `name` matches a whole accessible name, or else a part of one. */
  async function clickControl(name: string, role: Role = 'button') {
    const partialMatch = page.getByRole(role, { name });
    await partialMatch.first().waitFor();
    const exactMatch = page.getByRole(role, { name, exact: true });
    await ((await exactMatch.count()) > 0 ? exactMatch : partialMatch).first().click();
  }

  /** Waits first, so that two presses in one position are not a double tap. */
  async function pressControl(name: string, role?: Role) {
    await page.waitForTimeout(DOUBLE_TAP_MILLISECONDS);
    await clickControl(name, role);
  }

  async function enterPasscode(passcode: string) {
    await page.getByRole('status', { name: t('lock.progress', { value: 0, limit: 6 }) }).waitFor();
    for (const digit of localizeDigits(passcode, digitSet)) await clickControl(digit);
  }

  return {
    page,
    t,
    language,
    pressControl,
    enterPasscode,
    fill: (name: string, text: string) => page.getByRole('textbox', { name }).fill(text),
    openTab: (name: 'Today' | 'Journal' | 'Insights' | 'Settings') =>
      pressControl(t(`common.tabs.${name}`), 'tab'),
    async unlock() {
      await enterPasscode('123456');
      await page.getByRole('tablist').waitFor();
    },
    close: () => page.context().close(),
  };
}

/** Opens the preview at `serverUrl` with empty storage. */
export async function openPhone(browser: Browser, serverUrl: string, options: PhoneOptions = {}) {
  const { language = 'ar', colorScheme = 'light', size = 'regular', now = DEFAULT_NOW } = options;
  const { viewport, insets } = PHONE_SIZES[size];
  const context = await browser.newContext({
    viewport,
    colorScheme,
    deviceScaleFactor: 2,
    timezoneId: 'Asia/Riyadh',
  });
  context.setDefaultTimeout(TIMEOUT_MILLISECONDS);
  const page = await context.newPage();
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));

  const externalUrls: string[] = [];
  const recordUrl = (url: string) => {
    // A blob URL has the origin of the page that created it.
    const { host } = new URL(url.replace(/^blob:/, ''));
    if (host !== '' && host !== new URL(serverUrl).host) externalUrls.push(url);
  };
  context.on('request', (request) => recordUrl(request.url()));
  page.on('websocket', (socket) => recordUrl(socket.url()));

  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });

  const parameters = new URLSearchParams({ now, language, theme: options.themeId ?? 'oasis' });
  if (options.journal) parameters.set(options.journal, '');
  if (options.isPremium) parameters.set('premium', '');
  await page.goto(`${serverUrl}/?${parameters}`);
  return { ...createPhone(page, language), pageErrors, externalUrls };
}

export function waitForText({ page }: Phone, text: string): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}
