import type { Language } from '@/domain/settings';

import { about } from './catalogs/about';
import { appearance } from './catalogs/appearance';
import { backup } from './catalogs/backup';
import { common } from './catalogs/common';
import { dates } from './catalogs/dates';
import { deleted } from './catalogs/deleted';
import { editor } from './catalogs/editor';
import { errorLog } from './catalogs/errorLog';
import { exporting } from './catalogs/exporting';
import { gratitude } from './catalogs/gratitude';
import { importing } from './catalogs/importing';
import { insights } from './catalogs/insights';
import { journal } from './catalogs/journal';
import { lock } from './catalogs/lock';
import { mood } from './catalogs/mood';
import { onboarding } from './catalogs/onboarding';
import { onThisDay } from './catalogs/onThisDay';
import { photos } from './catalogs/photos';
import { premium } from './catalogs/premium';
import { privacyPolicy } from './catalogs/privacyPolicy';
import { reminders } from './catalogs/reminders';
import { report } from './catalogs/report';
import { settings } from './catalogs/settings';
import { storage } from './catalogs/storage';
import { tags } from './catalogs/tags';
import { today } from './catalogs/today';
import { widgets } from './catalogs/widgets';
import { writingPrompts } from './catalogs/writingPrompts';

const CATALOGS = {
  about,
  appearance,
  backup,
  common,
  dates,
  deleted,
  editor,
  errorLog,
  exporting,
  gratitude,
  importing,
  insights,
  journal,
  lock,
  mood,
  onboarding,
  onThisDay,
  photos,
  premium,
  privacyPolicy,
  reminders,
  report,
  settings,
  storage,
  tags,
  today,
  widgets,
  writingPrompts,
};

/** Arabic is written first, so it defines the keys. A test holds English to the same keys. */
export type Messages = { [Name in keyof typeof CATALOGS]: (typeof CATALOGS)[Name]['ar'] };

export function getMessages(language: Language): Record<string, object> {
  return Object.fromEntries(
    Object.entries(CATALOGS).map(([name, catalog]) => [name, catalog[language]]),
  );
}
