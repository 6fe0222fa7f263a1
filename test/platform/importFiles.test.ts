import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { importFiles } from '@/platform/importFiles';

import { mockReadAsString } from '../support/mockDocumentPicker';

jest.mock('expo-application', () => ({ applicationId: 'app.maknun.journal' }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function createFile(...pathSegments) {
  const file = new File(...pathSegments);
  file.create({ intermediates: true, overwrite: true });
  file.write('abc');
  return file;
}

function mockPickedFile() {
  const file = createFile('content://org.example.documents/document/42');
  const assets = [{ uri: file.uri, name: 'journal.json', size: undefined }];
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });
  return file;
}

afterEach(async () => {
  await importFiles.deleteAll();
  jest.restoreAllMocks();
});

test('resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await importFiles.pickFile()).toBeNull();
});

test('reports the original name', async () => {
  mockPickedFile();

  expect(await importFiles.pickFile()).toMatchObject({ name: 'journal.json' });
});

test('reports the size when the provider omits it', async () => {
  mockPickedFile();

  expect(await importFiles.pickFile()).toMatchObject({ byteCount: 3 });
});

test('onCopyStart is not called when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  const onCopyStart = jest.fn();

  await importFiles.pickFile(onCopyStart);

  expect(onCopyStart).not.toHaveBeenCalled();
});

test('onCopyStart is called before the copy', async () => {
  mockPickedFile();
  const copySpy = jest.spyOn(File.prototype, 'copy');
  const onCopyStart = jest.fn();

  await importFiles.pickFile(onCopyStart);

  expect(onCopyStart.mock.invocationCallOrder[0]).toBeLessThan(copySpy.mock.invocationCallOrder[0]);
});

test('the picker does not copy on the main thread', async () => {
  mockPickedFile();

  await importFiles.pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: false });
});

test('reads a range of the picked file', async () => {
  mockPickedFile();

  const pickedFile = await importFiles.pickFile();

  expect(Array.from(await pickedFile.readBytes(1, 10))).toEqual([98, 99]);
});

describe('readText', () => {
  async function pickFileWith(content) {
    mockPickedFile().write(content);
    mockReadAsString();
    return importFiles.pickFile();
  }

  test('decodes a range', async () => {
    expect(await (await pickFileWith('aنورb')).readText(1, 6)).toBe('نور');
  });

  test('keeps a replacement character that the file holds', async () => {
    expect(await (await pickFileWith('a\ufffd')).readText(0, 4)).toBe('a\ufffd');
  });

  test('resolves to null for invalid bytes', async () => {
    expect(await (await pickFileWith(Uint8Array.of(0x61, 0xe3, 0x62))).readText(0, 3)).toBeNull();
  });
});

test('rejects when the picker cannot copy the file', async () => {
  getDocumentAsync.mockRejectedValue(new Error('Failed to read the selected document'));

  await expect(importFiles.pickFile()).rejects.toThrow('Failed to read');
});

test('deleteAll removes the copy', async () => {
  mockPickedFile();
  await importFiles.pickFile();

  await importFiles.deleteAll();

  expect(new Directory(Paths.cache, 'DocumentPicker').exists).toBe(false);
});

test('deleteAll keeps the original', async () => {
  const original = mockPickedFile();
  await importFiles.pickFile();

  await importFiles.deleteAll();

  expect(original.exists).toBe(true);
});

test('deleteAll removes the copy that iOS made', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const copy = createFile(Paths.document.parentDirectory, 'tmp/app.maknun.journal-Inbox/a.json');

  await importFiles.deleteAll();

  expect(copy.exists).toBe(false);
});
