import { App } from '@/app/App';
import { LANGUAGES, THEME_IDS } from '@/domain/settings';
import type { Direction } from '@/domain/text';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { createBrowserServices, type BrowserServices } from './browserServices';
import { insertDemoRecords } from '../demo/insertDemoRecords';
import { insertDemoPhotos } from '../demo/photos';
import { installJournal } from '../installJournal';

declare global {
  interface Window {
    /** The phone frame and the end-to-end tests script the fakes through this. */
    services: BrowserServices;
  }
}

/**
 * URL parameters. `now` (an ISO date and time) sets the clock. `demo` or `empty` installs a journal
 * when none exists, with `language`, `theme` and `premium`.
 */
async function applyUrlParameters(services: BrowserServices): Promise<void> {
  const parameters = new URLSearchParams(location.search);
  const now = parameters.get('now');
  if (now) services.clock.setDateTime(now);

  const requestsJournal = parameters.has('demo') || parameters.has('empty');
  if (!requestsJournal || (await services.databaseFile.exists())) return;
  const language = LANGUAGES.find((value) => value === parameters.get('language')) ?? 'ar';
  const themeId = THEME_IDS.find((value) => value === parameters.get('theme')) ?? 'oasis';
  await installJournal(services, {
    settings: { language, themeId },
    isPremium: parameters.has('premium'),
    seed: async (transaction) =>
      parameters.has('demo') &&
      insertDemoRecords(
        transaction,
        language,
        await insertDemoPhotos(transaction, services.images),
      ),
  });
}

export function BrowserApp() {
  const [services, setServices] = useState<BrowserServices>();
  const [direction, setDirection] = useState<Direction>('rtl');

  useEffect(() => {
    const browserServices = createBrowserServices();
    browserServices.deviceLocale.setNativeDirection = setDirection;
    window.services = browserServices;
    void applyUrlParameters(browserServices).then(() => setServices(browserServices));
  }, []);

  // react-native-web resolves start and end from the `dir` prop, which React Native's types lack.
  return (
    <View {...{ dir: direction }} style={{ flex: 1 }}>
      {services && <App services={services} />}
    </View>
  );
}
