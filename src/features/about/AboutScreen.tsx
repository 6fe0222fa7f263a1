import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components/artwork/Icon';
import { Mark } from '@/components/artwork/Mark';
import { Card } from '@/components/layout/Card';
import { FeatureRow } from '@/components/layout/FeatureRow';
import { ScreenScroll, StackScreen } from '@/components/layout/Screen';
import { SectionLabel, SettingsGroup, SettingsRow } from '@/components/layout/SettingsRow';
import { Sheet } from '@/components/overlays/Sheet';
import { AppText } from '@/components/text/AppText';
import { ErrorLogSheetBody } from '@/features/errorLog';
import { useOverlayState } from '@/hooks/useOverlayState';
import { useLocale } from '@/i18n/LocaleProvider';
import { localizeDigits } from '@/i18n/numbers';
import { useServices } from '@/services/ServicesContext';

import { LicenseNotices } from './LicenseNotices';
import { NOTICE_CATEGORIES, type NoticeCategory } from './notices';
import { PackageNotices } from './PackageNotices';
import { PrivacyPolicy } from './PrivacyPolicy';

const PRIVACY_FEATURES = [
  { key: 'offline', icon: 'cloud-offline', tone: 'primary' },
  { key: 'encrypted', icon: 'lock-closed', tone: 'primary' },
  { key: 'noTracking', icon: 'eye-off', tone: 'primary' },
  { key: 'exportable', icon: 'share', tone: 'primary' },
  { key: 'noRecovery', icon: 'key', tone: 'accent' },
] as const;

const CATEGORY_ICONS: Record<NoticeCategory, IconName> = {
  fonts: 'text',
  icons: 'shapes',
  encryption: 'shield-checkmark',
  nativeLibraries: 'hardware-chip',
};

function AppIdentity() {
  const { t } = useTranslation();
  const { digitSet } = useLocale();
  const { appShell } = useServices();
  const version = appShell.version.replaceAll('.', t('about.versionSeparator'));
  return (
    <View className="items-center">
      <Mark size={76} />
      <AppText variant="display" align="center">
        {t('common.appName')}
      </AppText>
      <AppText variant="caption" color="textSubtle" align="center">
        {t('about.version', { version: localizeDigits(version, digitSet) })}
      </AppText>
    </View>
  );
}

export function AboutScreen() {
  const { t } = useTranslation();
  const licenseSheet = useOverlayState<NoticeCategory>();
  const packageSheet = useOverlayState();
  const policySheet = useOverlayState();
  const errorLogSheet = useOverlayState();
  return (
    <StackScreen title={t('about.title')}>
      <ScreenScroll>
        <AppIdentity />
        <View className="gap-2">
          <SectionLabel title={t('about.privacyTitle')} />
          <Card className="gap-4 p-4">
            {PRIVACY_FEATURES.map(({ key, icon, tone }) => (
              <FeatureRow
                key={key}
                icon={icon}
                tone={tone}
                title={t(`about.privacyFeatures.${key}.title`)}
                description={t(`about.privacyFeatures.${key}.description`)}
              />
            ))}
          </Card>
        </View>
        <SettingsGroup>
          <SettingsRow
            icon="document-text"
            label={t('privacyPolicy.title')}
            onPress={() => policySheet.open()}
          />
          <SettingsRow
            icon="bug"
            label={t('errorLog.title')}
            onPress={() => errorLogSheet.open()}
          />
        </SettingsGroup>
        <SettingsGroup title={t('about.licenses')}>
          {NOTICE_CATEGORIES.map((category) => (
            <SettingsRow
              key={category}
              icon={CATEGORY_ICONS[category]}
              label={t(`about.categories.${category}`)}
              onPress={() => licenseSheet.open(category)}
            />
          ))}
          <SettingsRow
            icon="code-slash"
            label={t('about.packages')}
            onPress={() => packageSheet.open()}
          />
        </SettingsGroup>
      </ScreenScroll>
      <Sheet isOpen={licenseSheet.isOpen} onClose={licenseSheet.close}>
        {licenseSheet.value && <LicenseNotices category={licenseSheet.value} />}
      </Sheet>
      <Sheet isOpen={packageSheet.isOpen} onClose={packageSheet.close}>
        <PackageNotices />
      </Sheet>
      <Sheet isOpen={policySheet.isOpen} onClose={policySheet.close}>
        <PrivacyPolicy />
      </Sheet>
      <Sheet isOpen={errorLogSheet.isOpen} onClose={errorLogSheet.close}>
        <ErrorLogSheetBody />
      </Sheet>
    </StackScreen>
  );
}
