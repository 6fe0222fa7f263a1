import type licenseTexts from './licenseTexts.json';

export type LicenseId = keyof typeof licenseTexts;

export interface Notice {
  name: string;
  licenseId: LicenseId;
  copyright: string;
  /** The installed file that states `copyright`, relative to node_modules. A test compares them. */
  sourceFile?: string;
}

export const NOTICE_CATEGORIES = ['fonts', 'icons', 'encryption', 'nativeLibraries'] as const;
export type NoticeCategory = (typeof NOTICE_CATEGORIES)[number];

/** What ships without an npm package of its own. packageNotices.json covers the packages. */
export const NOTICES: Record<NoticeCategory, Notice[]> = {
  fonts: [
    {
      name: 'Noto Naskh Arabic',
      licenseId: 'OFL-1.1',
      copyright: 'Copyright 2022 The Noto Project Authors (https://github.com/notofonts/arabic)',
      sourceFile: '@expo-google-fonts/noto-naskh-arabic/LICENSE_FONT',
    },
    {
      name: 'IBM Plex Sans Arabic',
      licenseId: 'OFL-1.1',
      copyright: 'Copyright © 2017 IBM Corp. with Reserved Font Name "Plex"',
      sourceFile: '@expo-google-fonts/ibm-plex-sans-arabic/LICENSE_FONT',
    },
  ],
  icons: [
    // @expo/vector-icons ships this font without its license file, which the ionicons package has.
    {
      name: 'Ionicons',
      licenseId: 'MIT',
      copyright: 'Copyright (c) 2015-present Ionic (http://ionic.io/)',
    },
  ],
  encryption: [
    {
      name: 'SQLCipher',
      licenseId: 'BSD-3-Clause',
      copyright: 'Copyright (c) 2008-2024, ZETETIC LLC',
      sourceFile: 'expo-sqlite/vendor/sqlcipher/sqlite3.c',
    },
    // On Android, expo-sqlite builds SQLCipher against OpenSSL 3.
    {
      name: 'OpenSSL',
      licenseId: 'Apache-2.0',
      copyright: 'Copyright The OpenSSL Project Authors',
    },
  ],
  // The native builds of React Native and Expo download these.
  nativeLibraries: [
    {
      name: 'Hermes, Yoga, Fresco',
      licenseId: 'MIT',
      copyright: 'Copyright (c) Meta Platforms, Inc. and affiliates.',
    },
    {
      name: '{fmt}',
      licenseId: 'MIT',
      copyright: 'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors',
    },
    {
      name: 'fast_float',
      licenseId: 'MIT',
      copyright: 'Copyright (c) 2021 The fast_float authors',
    },
    {
      name: 'Folly, fbjni, SoLoader',
      licenseId: 'Apache-2.0',
      copyright: 'Copyright (c) Meta Platforms, Inc. and affiliates.',
    },
    {
      name: 'AndroidX, Material Components',
      licenseId: 'Apache-2.0',
      copyright: 'Copyright The Android Open Source Project',
    },
    {
      name: 'Kotlin',
      licenseId: 'Apache-2.0',
      copyright: 'Copyright JetBrains s.r.o. and Kotlin Programming Language contributors',
    },
    { name: 'OkHttp, Okio', licenseId: 'Apache-2.0', copyright: 'Copyright Square, Inc.' },
    {
      name: 'glog',
      licenseId: 'BSD-3-Clause-Google',
      copyright: 'Copyright (c) 2008, Google Inc.',
    },
    {
      name: 'double-conversion',
      licenseId: 'BSD-3-Clause-Google',
      copyright: 'Copyright 2006-2011, the V8 project authors',
    },
    { name: 'Glide', licenseId: 'BSD-2-Clause', copyright: 'Copyright 2014 Google, Inc.' },
    {
      name: 'Android Image Cropper',
      licenseId: 'Apache-2.0',
      copyright: 'Copyright 2016, Arthur Teplitzki, 2013, Edmodo, Inc.',
    },
    {
      name: 'SDWebImage, SDWebImageWebPCoder',
      licenseId: 'MIT',
      copyright: 'Copyright (c) Olivier Poitrey and contributors',
    },
    {
      name: 'libwebp',
      licenseId: 'BSD-3-Clause-Google',
      copyright: 'Copyright (c) 2010, Google Inc.',
    },
  ],
};
