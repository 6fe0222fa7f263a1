import { screen } from '@testing-library/react-native';

import { listGratitudeNotes, saveGratitudeNote } from '@/db/gratitude';
import type { Transaction } from '@/db/write';
import type { DayKey } from '@/domain/day';
import type { GratitudeNote } from '@/domain/records';

import { press, type AppOptions } from '../../support/app';
import { readDatabase, type Device } from '../../support/device';
import { openInterceptedApp } from '../../support/storageCalls';

export const TODAY = '2027-02-12';
export const YESTERDAY = '2027-02-11';
export const FIRST_FIELD = 'First good thing';
export const CARD = /Today’s gratitude/;

export function insertNote(day: DayKey, items: GratitudeNote['items']) {
  return (transaction: Transaction) => saveGratitudeNote(transaction, { day, items });
}

export function readNotes(device: Device) {
  return readDatabase(device, (sql) => listGratitudeNotes(sql, [TODAY, YESTERDAY]));
}

export function getFirstField() {
  return screen.getByLabelText(FIRST_FIELD);
}

export async function openEditor(options?: AppOptions) {
  const app = await openInterceptedApp(options);
  await press(CARD);
  return app;
}
