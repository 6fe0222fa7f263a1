import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, deleteDirectory, REPOSITORY_ROOT, runTool } from './expoProject';

const ICON_FONT = 'Ionicons';
const TEXT_FONTS = [
  'IBMPlexSansArabic_400Regular',
  'IBMPlexSansArabic_500Medium',
  'IBMPlexSansArabic_600SemiBold',
  'NotoNaskhArabic_400Regular',
  'NotoNaskhArabic_600SemiBold',
];

let outputDirectory;

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
}

beforeAll(() => {
  outputDirectory = createTemporaryDirectory();
  runTool(REPOSITORY_ROOT, 'expo', [
    'export',
    ...['--platform', 'ios', '--platform', 'android'],
    ...['--output-dir', outputDirectory],
    ...['--source-maps', '--dump-assetmap', '--no-bytecode'],
  ]);
});
afterAll(() => deleteDirectory(outputDirectory));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let sourcePaths;
  let fontNames;

  beforeAll(() => {
    const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
    const assetMap = readJson('assetmap.json');
    sourcePaths = readJson(`${bundle}.map`).sources;
    fontNames = assets
      .filter(({ ext }) => ['ttf', 'otf'].includes(ext))
      .map((asset) => assetMap[path.basename(asset.path)].name);
  });

  test('holds the real device services', () => {
    expect(sourcePaths).toContain('/src/platform/deviceServices.ts');
  });

  test('holds nothing from dev/ or test/', () => {
    expect(sourcePaths.filter((sourcePath) => /^\/(dev|test)\//.test(sourcePath))).toEqual([]);
  });

  test('holds one icon font and the five text fonts', () => {
    expect(fontNames.sort()).toEqual([ICON_FONT, ...TEXT_FONTS].sort());
  });
});
