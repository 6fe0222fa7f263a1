import { act, screen } from '@testing-library/react-native';

import { addDailyEntries } from './addDailyEntries';
import { openExportScreen, startExport } from './openExportScreen';
import { enterPasscode, flushPendingWork, press, setAppStatus } from '../../support/app';
import { selectDay } from '../../support/datePicker';
import { addEntry } from '../../support/records';
import { takeReportedOperations } from '../../support/reportedErrors';

const insertRecords = (transaction) => addEntry(transaction, { body: 'Written today' });

/** Holds each later call of `object[methodName]` until the returned function runs. */
function deferCalls(object, methodName) {
  const method = object[methodName];
  let resolveGate;
  const gate = new Promise((resolve) => (resolveGate = resolve));
  object[methodName] = (...methodArguments) => gate.then(() => method(...methodArguments));
  return async () => {
    resolveGate();
    await flushPendingWork();
  };
}

async function selectPdfRange(firstDay, lastDay) {
  await press(/Printable journal/, 'radio');
  await press('Date range', 'radio');
  for (const [label, day] of [
    ['From', firstDay],
    ['To', lastDay],
  ]) {
    await press(new RegExp(`^${label}\\s*\\d`));
    await selectDay(day);
    await press('Done');
  }
}

test('the screen says once that the file is not encrypted', async () => {
  await openExportScreen();

  expect(screen.getAllByText(/isn’t encrypted/)).toHaveLength(1);
});

test('the file is named after the local day', async () => {
  const { exportFiles } = await openExportScreen({ now: '2027-02-12T01:00:00+03:00' });

  await press(/Spreadsheet/, 'radio');
  await startExport('CSV');

  expect(exportFiles.sharedFiles).toMatchObject([
    { uri: 'maknun-2027-02-12.csv', mimeType: 'text/csv' },
  ]);
});

describe('while an export runs', () => {
  async function startDeferredExport() {
    const device = await openExportScreen({ seed: insertRecords });
    const resumeExport = deferCalls(device.exportFiles, 'createWriter');
    await startExport('JSON');
    return { device, exportFiles: device.exportFiles, resumeExport };
  }

  test('a progress bar is shown', async () => {
    await startDeferredExport();

    expect(screen.getByRole('progressbar', { name: 'Preparing your file' })).toBeOnTheScreen();
  });

  describe.each(['Cancel', 'Back'])('%s', (buttonName) => {
    async function abortExport() {
      const { exportFiles, resumeExport } = await startDeferredExport();
      await press(buttonName);
      await resumeExport();
      return exportFiles;
    }

    test('shares nothing', async () => {
      expect((await abortExport()).sharedFiles).toEqual([]);
    });

    test('leaves no file', async () => {
      expect((await abortExport()).files.size).toBe(0);
    });
  });

  async function finishExportWhileLocked() {
    const { device, exportFiles, resumeExport } = await startDeferredExport();
    await setAppStatus(device, 'background');
    await setAppStatus(device, 'active');
    await resumeExport();
    return exportFiles;
  }

  test('no share sheet opens over the lock screen', async () => {
    const exportFiles = await finishExportWhileLocked();

    expect(exportFiles.sharedFiles).toHaveLength(0);
  });

  test('an unlock opens the share sheet that the lock delayed', async () => {
    const exportFiles = await finishExportWhileLocked();

    await enterPasscode();

    expect(exportFiles.sharedFiles).toHaveLength(1);
  });
});

describe('the identity check', () => {
  test('a wrong passcode writes no file', async () => {
    const { exportFiles } = await openExportScreen();
    await press('Export JSON');

    await enterPasscode('000000');

    expect(exportFiles.files.size).toBe(0);
  });

  test('valid biometrics allow the export', async () => {
    const { exportFiles } = await openExportScreen({ settings: { biometricsOn: true } });

    await press('Export JSON');

    expect(exportFiles.sharedFiles).toHaveLength(1);
  });

  test('an unlock does not stand in for it', async () => {
    const device = await openExportScreen();
    await press('Export JSON');
    await setAppStatus(device, 'background');
    await setAppStatus(device, 'active');

    await enterPasscode();

    expect(device.exportFiles.files.size).toBe(0);
  });
});

test('a double tap on Export shares one file', async () => {
  const { exportFiles } = await openExportScreen({ seed: insertRecords });
  const { onPress } = screen.UNSAFE_getByProps({ label: 'Export JSON' }).props;

  act(() => {
    onPress();
    onPress();
  });
  await enterPasscode();

  expect(exportFiles.sharedFiles).toHaveLength(1);
});

test('unlocking after the share sheet has opened does not open it again', async () => {
  const device = await openExportScreen();
  await startExport('JSON');

  await setAppStatus(device, 'background');
  await setAppStatus(device, 'active');
  await enterPasscode();

  expect(device.exportFiles.sharedFiles).toHaveLength(1);
});

describe('on a full disk', () => {
  async function failExport() {
    const { exportFiles } = await openExportScreen({ seed: insertRecords });
    jest.spyOn(exportFiles, 'createWriter').mockRejectedValueOnce(new Error('ENOSPC'));
    await startExport('JSON');
    expect(takeReportedOperations()).toEqual(['mutation']);
    return exportFiles;
  }

  test('the error names the cause', async () => {
    await failExport();

    expect(screen.getByText(/Your phone is full/)).toBeOnTheScreen();
  });

  test('Try again repeats the export', async () => {
    const exportFiles = await failExport();

    await press('Try again');

    expect(exportFiles.sharedFiles).toHaveLength(1);
  });
});

describe('when the share sheet fails', () => {
  async function failShare() {
    const { exportFiles } = await openExportScreen();
    jest.spyOn(exportFiles, 'share').mockRejectedValueOnce(new Error('No activity'));
    await startExport('JSON');
    expect(takeReportedOperations()).toEqual(['shareExport']);
    return exportFiles;
  }

  test('the screen says so', async () => {
    await failShare();

    expect(screen.getByText(/share sheet didn’t open/)).toBeOnTheScreen();
  });

  test('the same file can be shared again', async () => {
    const exportFiles = await failShare();

    await press('Save or share');

    expect(exportFiles.sharedFiles).toHaveLength(1);
  });
});

describe('a PDF', () => {
  async function exportPdfRange(firstDay, lastDay) {
    const { exportFiles } = await openExportScreen({
      seed: (transaction) => addDailyEntries(transaction, 40),
    });
    await selectPdfRange(firstDay, lastDay);
    await startExport('PDF');
    return exportFiles.sharedFiles[0];
  }

  test('covers the chosen date range', async () => {
    const { text } = await exportPdfRange('2027-01-10', '2027-01-12');

    expect(text.match(/Entry body/g)).toHaveLength(3);
  });

  test('is named after the chosen date range', async () => {
    const { uri } = await exportPdfRange('2027-01-10', '2027-01-12');

    expect(uri).toBe('maknun-2027-01-10-to-2027-01-12.pdf');
  });

  test('range that would end before it starts becomes that one day', async () => {
    const { uri } = await exportPdfRange('2027-02-01', '2027-01-12');

    expect(uri).toBe('maknun-2027-01-12-to-2027-01-12.pdf');
  });

  test('of an empty journal says that there is nothing to print', async () => {
    await openExportScreen();

    await press(/Printable journal/, 'radio');
    await startExport('PDF');

    expect(screen.getByText('Nothing to print')).toBeOnTheScreen();
  });

  test('that is too large is exported for the chosen part', async () => {
    const { exportFiles } = await openExportScreen({
      seed: (transaction) => addDailyEntries(transaction, 20, 'word '.repeat(10_000)),
    });
    await press(/Printable journal/, 'radio');
    await startExport('PDF');

    await press(/– 12 February 2027/);

    expect(exportFiles.sharedFiles).toMatchObject([
      { uri: expect.stringMatching(/-to-2027-02-12\.pdf$/) },
    ]);
  });

  test('that finishes after Cancel leaves only the file of the next export', async () => {
    const { exportFiles } = await openExportScreen({ seed: insertRecords });
    const resumePrinting = deferCalls(exportFiles, 'printPdf');
    await press(/Printable journal/, 'radio');
    await startExport('PDF');
    await press('Cancel');
    await press(/Full export/, 'radio');
    await startExport('JSON');

    await resumePrinting();

    expect([...exportFiles.files.keys()]).toEqual(['maknun-2027-02-12.json']);
  });
});
