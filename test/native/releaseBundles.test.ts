import path from 'node:path';

import packageNotices from '@/features/about/packageNotices.json';

import { createTemporaryDirectory, deleteDirectory } from './expoProject';
import { buildPackageNotices } from '../../scripts/packageNotices';
import {
  exportReleaseBundles,
  listBundledSources,
  PLATFORMS,
  readJson,
} from '../../scripts/releaseBundles';

const ICON_FONT = 'Ionicons';
const TEXT_FONTS = [
  'IBMPlexSansArabic_400Regular',
  'IBMPlexSansArabic_500Medium',
  'IBMPlexSansArabic_600SemiBold',
  'NotoNaskhArabic_400Regular',
  'NotoNaskhArabic_600SemiBold',
];

let outputDirectory;

beforeAll(() => {
  outputDirectory = createTemporaryDirectory();
  exportReleaseBundles(outputDirectory);
});
afterAll(() => deleteDirectory(outputDirectory));

test('the licence notices equal what `npm run notices` generates', () => {
  expect(packageNotices).toEqual(buildPackageNotices(outputDirectory));
});

describe.each(PLATFORMS)('the %s bundle', (platform) => {
  let sourcePaths;
  let fontNames;

  beforeAll(() => {
    const { assets } = readJson(outputDirectory, 'metadata.json').fileMetadata[platform];
    const assetMap = readJson(outputDirectory, 'assetmap.json');
    sourcePaths = listBundledSources(outputDirectory, platform);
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
