import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';

import { deleteDirectory, prebuildProject } from './expoProject';

let projectRoot;
let infoPlist;

beforeAll(() => {
  projectRoot = prebuildProject('ios', { DEVELOPMENT_BUILD: '1' });
  infoPlist = plist.parse(readFileSync(path.join(projectRoot, 'ios/Maknun/Info.plist'), 'utf8'));
});
afterAll(() => deleteDirectory(projectRoot));

test('a development build can find Metro on the local network', () => {
  expect(infoPlist.NSBonjourServices).toEqual(['_expo._tcp']);
  expect(infoPlist).toHaveProperty('NSLocalNetworkUsageDescription');
});

test("a development build opens the launcher's URLs", () => {
  expect(infoPlist.CFBundleURLTypes).toContainEqual({ CFBundleURLSchemes: ['exp+maknun'] });
});
