import { screen } from '@testing-library/react-native';

import {
  CARD,
  FIRST_FIELD,
  getFirstField,
  insertNote,
  openEditor,
  readNotes,
  TODAY,
  YESTERDAY,
} from './gratitudeActions';
import { advanceTime, press, typeText } from '../../support/app';
import { takeReportedOperations } from '../../support/reportedErrors';

describe('saving', () => {
  test('shows the items and their count on the Today card', async () => {
    await openEditor();
    await typeText(FIRST_FIELD, 'Tea');
    await typeText('Third good thing', 'Rain');

    await press('Save');

    expect(screen.getByRole('button', { name: CARD })).toHaveTextContent(/Tea, Rain2 of 3/);
  });

  test('a note makes the day count toward the streak', async () => {
    await openEditor();
    await typeText(FIRST_FIELD, 'Tea');

    await press('Save');

    expect(screen.getByText('1-day streak')).toBeOnTheScreen();
  });

  test('three blank items remove the note', async () => {
    const { device } = await openEditor({ seed: insertNote(TODAY, ['Tea', '', '']) });
    await typeText(FIRST_FIELD, '  ');

    await press('Save');

    expect(await readNotes(device)).toEqual([]);
  });

  test.each([
    ['a cleared note', ['Tea', '', '']],
    ['a cleared item', ['Tea', 'Rain', '']],
  ])('Undo brings back %s', async (_, items) => {
    const { device } = await openEditor({ seed: insertNote(TODAY, items) });
    await typeText(FIRST_FIELD, '');
    await press('Save');

    await press('Undo');

    expect(await readNotes(device)).toMatchObject([{ items }]);
  });

  test('is blocked by an item over 200 characters', async () => {
    await openEditor();

    await typeText(FIRST_FIELD, 'x'.repeat(201));

    expect(screen.getByText('Too long: 201 of 200')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('a failure shows an error and keeps the text', async () => {
    const { storageCalls } = await openEditor();
    await typeText(FIRST_FIELD, 'Tea');
    storageCalls.failCalls(/INSERT INTO gratitude_notes/);

    await press('Save');

    expect(screen.getByText('That wasn’t saved. Please try again.')).toBeOnTheScreen();
    expect(takeReportedOperations()).toEqual(['mutation']);
    expect(getFirstField()).toHaveDisplayValue('Tea');
  });

  test('clears the draft', async () => {
    const { device } = await openEditor();
    await typeText(FIRST_FIELD, 'Tea');
    await advanceTime(5_000);

    await press('Save');

    expect(device.draftStorage.items.size).toBe(0);
  });

  test('after midnight stores the note on the day that the editor shows', async () => {
    const { device } = await openEditor({ now: '2027-02-11T23:58:00+03:00' });
    await typeText(FIRST_FIELD, 'Tea');
    device.clock.setDateTime('2027-02-12T00:05:00+03:00');
    await advanceTime(10_000);

    await press('Save');

    expect(await readNotes(device)).toMatchObject([{ day: YESTERDAY }]);
  });
});
