import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/layout/Card';
import { SheetBody } from '@/components/overlays/Sheet';
import { AppText } from '@/components/text/AppText';
import { UserText } from '@/components/text/UserText';

import licenseTexts from './licenseTexts.json';
import { NOTICES, type LicenseId, type Notice, type NoticeCategory } from './notices';

/** Legal text stays in English, so `UserText` gives it its own direction in the Arabic layout. */
function LicenseSection({ licenseId, notices }: { licenseId: LicenseId; notices: Notice[] }) {
  const { title, paragraphs } = licenseTexts[licenseId];
  return (
    <>
      <Card className="gap-3 p-4">
        {notices.map(({ name, copyright }) => (
          <View key={name}>
            <UserText variant="headline" text={name} />
            <UserText variant="caption" color="textSubtle" text={copyright} />
          </View>
        ))}
      </Card>
      <UserText role="heading" variant="label" text={title} />
      {paragraphs.map((paragraph) => (
        <UserText key={paragraph} variant="caption" color="textMuted" text={paragraph} />
      ))}
    </>
  );
}

/** The copyright lines of `category`, grouped by license, each group with its license text. */
export function LicenseNotices({ category }: { category: NoticeCategory }) {
  const { t } = useTranslation();
  const notices = NOTICES[category];
  const licenseIds = [...new Set(notices.map((notice) => notice.licenseId))];
  return (
    <SheetBody title={t(`about.categories.${category}`)}>
      <AppText color="textSubtle">{t('about.licenseIntroduction')}</AppText>
      {licenseIds.map((licenseId) => (
        <LicenseSection
          key={licenseId}
          licenseId={licenseId}
          notices={notices.filter((notice) => notice.licenseId === licenseId)}
        />
      ))}
    </SheetBody>
  );
}
