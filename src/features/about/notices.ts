import type licenseTexts from './licenseTexts.json';

export type LicenseId = keyof typeof licenseTexts;

export interface Notice {
  name: string;
  licenseId: LicenseId;
  copyright: string;
  /** The installed file that states `copyright`, relative to node_modules. A test compares them. */
  sourceFile?: string;
}

function createMitNotice(name: string, sourceFile: string, copyright: string): Notice {
  return { name, licenseId: 'MIT', copyright, sourceFile };
}

export const NOTICE_CATEGORIES = ['fonts', 'icons', 'encryption', 'libraries'] as const;
export type NoticeCategory = (typeof NOTICE_CATEGORIES)[number];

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
    createMitNotice(
      'Expo Vector Icons',
      '@expo/vector-icons/LICENSE',
      'Copyright (c) 2015 Joel Arvidsson\nCopyright (c) 2020 650 Industries',
    ),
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
  libraries: [
    createMitNotice('React', 'react/LICENSE', 'Copyright (c) Meta Platforms, Inc. and affiliates.'),
    createMitNotice(
      'React Native',
      'react-native/LICENSE',
      'Copyright (c) Meta Platforms, Inc. and affiliates.',
    ),
    createMitNotice(
      'Expo',
      'expo/LICENSE',
      'Copyright (c) 2015-present 650 Industries, Inc. (aka Expo)',
    ),
    createMitNotice(
      'React Navigation',
      '@react-navigation/native/LICENSE',
      'Copyright (c) 2017 React Navigation Contributors',
    ),
    createMitNotice(
      'Reanimated',
      'react-native-reanimated/LICENSE',
      'Copyright (c) 2016 Software Mansion',
    ),
    createMitNotice(
      'Gesture Handler',
      'react-native-gesture-handler/LICENSE',
      'Copyright (c) 2016 Software Mansion',
    ),
    createMitNotice(
      'React Native Screens',
      'react-native-screens/LICENSE',
      'Copyright (c) 2018 Software Mansion',
    ),
    createMitNotice(
      'React Native SVG',
      'react-native-svg/LICENSE',
      'Copyright (c) [2015-2016] [Horcrux]',
    ),
    createMitNotice(
      'React Native Modal',
      'react-native-modal/LICENSE.md',
      'Copyright (c) 2017 React Native Community',
    ),
    createMitNotice(
      'Safe Area Context',
      'react-native-safe-area-context/LICENSE',
      'Copyright (c) 2019 Th3rd Wave',
    ),
    createMitNotice(
      'Keyboard Controller',
      'react-native-keyboard-controller/LICENSE',
      'Copyright (c) 2021 Kiryl Ziusko',
    ),
    createMitNotice(
      'Async Storage',
      '@react-native-async-storage/async-storage/LICENSE',
      'Copyright (c) 2015-present, Facebook, Inc.',
    ),
    createMitNotice(
      'DateTimePicker',
      '@react-native-community/datetimepicker/LICENSE.md',
      'Copyright (c) 2019 React Native Community',
    ),
    createMitNotice(
      'Alternate App Icons',
      'expo-alternate-app-icons/LICENSE',
      'Copyright (c) 2023 Petr Chalupa',
    ),
    createMitNotice(
      'Apple Targets',
      '@bacons/apple-targets/LICENSE',
      'Copyright (c) 2025 Evan Bacon',
    ),
    createMitNotice(
      'FlashList',
      '@shopify/flash-list/LICENSE.md',
      'Copyright 2022-present, Shopify Inc.',
    ),
    createMitNotice('Portal', '@gorhom/portal/LICENSE', 'Copyright (c) 2020 Mo Gorhom'),
    createMitNotice(
      'Sonner Native',
      'sonner-native/LICENSE',
      'Copyright (c) 2025 Gunnar Torfi Steinarsson',
    ),
    createMitNotice('NativeWind', 'nativewind/LICENSE', 'Copyright (c) 2023 Mark Lawlor'),
    createMitNotice(
      'TanStack Query',
      '@tanstack/react-query/LICENSE',
      'Copyright (c) 2021-present Tanner Linsley',
    ),
    createMitNotice('Zustand', 'zustand/LICENSE', 'Copyright (c) 2019 Paul Henschel'),
    createMitNotice('i18next', 'i18next/LICENSE', 'Copyright (c) 2011-present i18next'),
    createMitNotice(
      'date-fns',
      'date-fns/LICENSE.md',
      'Copyright (c) 2021 Sasha Koss and Lesha Koss',
    ),
    createMitNotice('Zod', 'zod/LICENSE', 'Copyright (c) 2025 Colin McDonnell'),
    createMitNotice('Papa Parse', 'papaparse/LICENSE', 'Copyright (c) 2015 Matthew Holt'),
    {
      name: 'intl-pluralrules',
      licenseId: 'ISC',
      copyright: 'Copyright 2015-2018 by Eemeli Aro',
      sourceFile: 'intl-pluralrules/LICENSE',
    },
    {
      name: 'Notifee',
      licenseId: 'Apache-2.0',
      copyright: 'Copyright (c) 2016-present Invertase Limited',
      sourceFile: '@notifee/react-native/LICENSE',
    },
  ],
};
