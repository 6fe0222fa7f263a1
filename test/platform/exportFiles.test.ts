import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { exportFiles } from '@/platform/exportFiles';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const exportDirectory = new Directory(Paths.cache, 'exports');

function listExportNames() {
  return exportDirectory.list().map(({ name }) => name);
}

function createPrintOutput() {
  const file = new File(Paths.cache, 'Print', 'output.pdf');
  file.create({ intermediates: true });
  file.write('%PDF');
  return file;
}

async function writeExport(fileName, ...chunks) {
  const writer = await exportFiles.createWriter(fileName);
  for (const chunk of chunks) await writer.append(chunk);
  return writer.commit();
}

afterEach(async () => {
  jest.restoreAllMocks();
  jest.useRealTimers();
  await exportFiles.deleteAll();
});

describe('a writer', () => {
  test('appends its chunks as UTF-8, byte order mark included', async () => {
    const uri = await writeExport('journal.csv', '\uFEFFيوم,', '🌙');

    expect(Buffer.from(await new File(uri).bytes()).toString()).toBe('\uFEFFيوم,🌙');
  });

  test('gives the file its final name only on commit', async () => {
    const writer = await exportFiles.createWriter('journal.json');
    await writer.append('{}');
    expect(listExportNames()).not.toContain('journal.json');

    await writer.commit();

    expect(listExportNames()).toEqual(['journal.json']);
  });

  test('replaces an earlier export of the same name', async () => {
    await writeExport('journal.json', 'earlier');

    const uri = await writeExport('journal.json', 'later');

    expect(await new File(uri).text()).toBe('later');
  });

  test('closes its handle when a write throws', async () => {
    const close = jest.fn();
    const writeBytes = () => {
      throw new Error('No space left on device');
    };
    jest.spyOn(File.prototype, 'open').mockReturnValue({ writeBytes, close });

    await expect(writeExport('journal.json', '{}')).rejects.toThrow('No space left');
    expect(close).toHaveBeenCalledTimes(1);
  });
});

describe('printPdf', () => {
  beforeEach(() => {
    printToFileAsync.mockImplementation(async () => ({ uri: createPrintOutput().uri }));
  });

  test('renders on A4', async () => {
    await exportFiles.printPdf('<p>', 'journal.pdf');

    expect(printToFileAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ html: '<p>', width: 595, height: 842 }),
    );
  });

  test('moves the output to the requested name', async () => {
    const file = new File(await exportFiles.printPdf('<p>', 'journal.pdf'));

    expect([file.name, await file.text()]).toEqual(['journal.pdf', '%PDF']);
  });

  test('rejects when rendering fails', async () => {
    printToFileAsync.mockRejectedValue(new Error('Error occurred while printing to PDF'));

    await expect(exportFiles.printPdf('<p>', 'journal.pdf')).rejects.toThrow('while printing');
  });

  test('rejects when the renderer never answers', async () => {
    jest.useFakeTimers();
    printToFileAsync.mockReturnValue(new Promise(() => undefined));

    const result = exportFiles.printPdf('<p>', 'journal.pdf');
    jest.runAllTimers();

    await expect(result).rejects.toThrow('timed out');
  });
});

test('readAssetBase64 encodes the local copy of a bundled asset', async () => {
  const localUri = await writeExport('font.ttf', 'font');
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync: async () => ({ localUri }) });

  expect(await exportFiles.readAssetBase64(1)).toBe(btoa('font'));
});

test('share passes the MIME type to the share sheet', async () => {
  await exportFiles.share('file:///journal.csv', 'text/csv');

  expect(shareAsync).toHaveBeenCalledWith('file:///journal.csv', { mimeType: 'text/csv' });
});

test('deleteAll removes exports, partial files and print output', async () => {
  await writeExport('journal.json', '{}');
  await exportFiles.createWriter('journal.csv');
  createPrintOutput();

  await exportFiles.deleteAll();

  expect(Paths.cache.list()).toEqual([]);
});
