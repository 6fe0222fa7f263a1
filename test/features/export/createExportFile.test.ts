import { createExportFile } from '@/features/export/createExportFile';
import { CancelledError, createCancellableListener } from '@/lib/cancellableProgress';

import { addDailyEntries } from './addDailyEntries';
import { createExportServices } from './exportServices';
import { addEntry } from '../../support/records';
import { openTestDatabase } from '../../support/testDatabase';

jest.useRealTimers();

let journal;
let services;
beforeEach(async () => {
  journal = await openTestDatabase();
  services = createExportServices();
  await journal.write((transaction) => addDailyEntries(transaction, 600));
});
afterEach(() => journal.database.close());

function exportFile(format, onProgress = () => undefined) {
  return createExportFile(services, journal.database, { format }, onProgress);
}

function rejectWriterMethod(methodName) {
  const { createWriter } = services.exportFiles;
  services.exportFiles.createWriter = async (fileName) => ({
    ...(await createWriter(fileName)),
    [methodName]: () => Promise.reject(new Error('ENOSPC')),
  });
}

describe.each(['json', 'csv', 'pdf'])('a %s export', (format) => {
  test('reports increasing progress that ends at 1', async () => {
    const fractions = [];

    await exportFile(format, (fraction) => fractions.push(fraction));

    expect(fractions[0]).toBeLessThan(1);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });

  async function cancelAfterFirstPage() {
    const controller = new AbortController();
    const onStep = jest.fn((fraction) => fraction > 0 && controller.abort());
    const result = exportFile(format, createCancellableListener(controller.signal, onStep));
    await expect(result).rejects.toThrow(CancelledError);
    return onStep;
  }

  test('stops after the page during which it is cancelled', async () => {
    const onStep = await cancelAfterFirstPage();

    expect(onStep).toHaveBeenCalledTimes(2);
  });

  test('leaves no file when it is cancelled', async () => {
    await cancelAfterFirstPage();

    expect(services.exportFiles.files.size).toBe(0);
  });
});

test.each([
  ['json', 'append'],
  ['json', 'commit'],
  ['csv', 'append'],
  ['csv', 'commit'],
])('a %s export whose %s fails leaves no partial file', async (format, methodName) => {
  rejectWriterMethod(methodName);

  await expect(exportFile(format)).rejects.toThrow('ENOSPC');
  expect(services.exportFiles.files.size).toBe(0);
});

test('a failed PDF leaves no print output', async () => {
  services.exportFiles.printPdf = async () => {
    services.exportFiles.files.set('Print/output.pdf', []);
    throw new Error('ENOSPC');
  };

  await expect(exportFile('pdf')).rejects.toThrow('ENOSPC');
  expect(services.exportFiles.files.size).toBe(0);
});

test('an export deletes the file of the previous export', async () => {
  await exportFile('json');

  const { file } = await exportFile('csv');

  expect([...services.exportFiles.files.keys()]).toEqual([file.uri]);
});

describe('an export over 50 MB', () => {
  const onProgress = jest.fn();
  let byteCounts;

  beforeAll(async () => {
    const { database, write } = await openTestDatabase();
    const exportServices = createExportServices();
    await write((transaction) => addDailyEntries(transaction, 600));
    await write((transaction) => addDailyEntries(transaction, 4_300, 'يوم '.repeat(1_700)));

    const { file } = await createExportFile(
      exportServices,
      database,
      { format: 'json' },
      onProgress,
    );
    await database.close();

    byteCounts = exportServices.exportFiles.files
      .get(file.uri)
      .map((text) => Buffer.byteLength(text));
    expect(byteCounts.reduce((total, byteCount) => total + byteCount)).toBeGreaterThan(50e6);
  });

  test('is written in chunks under 2 MB', () => {
    expect(Math.max(...byteCounts)).toBeLessThan(2e6);
  });

  test('reports progress more than 20 times', () => {
    expect(onProgress.mock.calls.length).toBeGreaterThan(20);
  });
});

test.each(['json', 'csv', 'pdf'])('a %s export holds records of the far future', async (format) => {
  await journal.write(async (transaction) => {
    await addEntry(transaction, { day: '5025-06-01', body: 'In 5025' });
    await addEntry(transaction, { day: '9999-12-31', body: 'In 9999' });
  });

  const { file } = await exportFile(format);

  expect(services.exportFiles.files.get(file.uri).join('')).toMatch(/In 5025.*In 9999/s);
});
