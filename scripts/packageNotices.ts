import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import licenseTexts from '@/features/about/licenseTexts.json';

import { listBundledSources, PLATFORMS, readJson } from './releaseBundles';
import { REPOSITORY_ROOT, runTool } from './runTool';

const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(.*\/node_modules\/)?(@[^/]+\/)?[^/]+/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)(\.\w+)?$/i;

interface PackageNotice {
  packageNames: string[];
  licenseId: string;
  paragraphs: string[];
}

/** Returns the directories of the Expo and React Native modules that the native build links. */
function listLinkedDirectories(platform: string): string[] {
  const runAutolinking = (command: string) =>
    JSON.parse(
      runTool(REPOSITORY_ROOT, 'expo-modules-autolinking', [
        command,
        '--platform',
        platform,
        '--json',
      ]),
    );
  return [
    ...Object.values<{ path: string }>(runAutolinking('search')).map((module) => module.path),
    ...Object.values<{ root: string }>(runAutolinking('react-native-config').dependencies).map(
      (module) => module.root,
    ),
  ];
}

function listShippedPackageDirectories(bundleDirectory: string): string[] {
  const directories = PLATFORMS.flatMap((platform) => [
    ...listBundledSources(bundleDirectory, platform),
    ...listLinkedDirectories(platform),
  ]).flatMap((sourcePath) => PACKAGE_DIRECTORY_PATTERN.exec(sourcePath)?.[0] ?? []);
  return [...new Set(directories)].sort().map((directory) => path.join(REPOSITORY_ROOT, directory));
}

function readLicenseParagraphs(packageDirectory: string): string[] {
  return readdirSync(packageDirectory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .flatMap((fileName) =>
      readFileSync(path.join(packageDirectory, fileName), 'utf8').split(/\n\s*\n/),
    )
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/** A package of a monorepo often declares its licence without shipping the file. */
function buildStandardParagraphs(name: string, licenseId: string): string[] {
  if (!(licenseId in licenseTexts)) {
    throw new Error(`${name} has no licence file. Add "${licenseId}" to licenseTexts.json.`);
  }
  const { title, paragraphs } = licenseTexts[licenseId as keyof typeof licenseTexts];
  return [title, 'Copyright (c) the authors of these packages', ...paragraphs];
}

/**
 * Returns the licence of each package in the bundles of `bundleDirectory` or linked natively. Packages
 * with the same text share a notice.
 */
export function buildPackageNotices(bundleDirectory: string): PackageNotice[] {
  const noticesByText = new Map<string, PackageNotice>();
  for (const directory of listShippedPackageDirectories(bundleDirectory)) {
    const { name, license: licenseId } = readJson(directory, 'package.json');
    const fileParagraphs = readLicenseParagraphs(directory);
    const paragraphs =
      fileParagraphs.length > 0 ? fileParagraphs : buildStandardParagraphs(name, licenseId);
    const text = [licenseId, ...paragraphs].join('\n');
    const packageNames = new Set(noticesByText.get(text)?.packageNames).add(name);
    noticesByText.set(text, { packageNames: [...packageNames], licenseId, paragraphs });
  }
  return [...noticesByText.values()];
}
