import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/artwork/Icon';
import { Touchable } from '@/components/controls/Touchable';
import { Card } from '@/components/layout/Card';
import { DividedList } from '@/components/layout/DividedList';
import { SheetBody } from '@/components/overlays/Sheet';
import { AppText } from '@/components/text/AppText';
import { UserText } from '@/components/text/UserText';

import packageNotices from './packageNotices.json';

interface PackageNoticeProps {
  packageName: string;
  licenseId: string;
  paragraphs: string[];
}

/** The generated list stores one notice for all the packages that share its text. */
function listPackageNotices(): PackageNoticeProps[] {
  return packageNotices
    .flatMap(({ packageNames, ...notice }) =>
      packageNames.map((packageName) => ({ packageName, ...notice })),
    )
    .sort((first, second) => (first.packageName < second.packageName ? -1 : 1));
}

function PackageNotice({ packageName, licenseId, paragraphs }: PackageNoticeProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-14 flex-row items-center gap-3 py-2.5"
      >
        <View className="flex-1">
          <UserText variant="label" text={packageName} />
          <UserText variant="caption" color="textSubtle" text={licenseId} />
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textSubtle" />
      </Touchable>
      {isExpanded &&
        paragraphs.map((paragraph, index) => (
          <UserText
            key={index}
            variant="caption"
            color="textMuted"
            className="pb-3"
            text={paragraph}
          />
        ))}
    </View>
  );
}

/** The licence of every package in a release. `npm run notices` generates the list. */
export function PackageNotices() {
  const { t } = useTranslation();
  return (
    <SheetBody title={t('about.packages')}>
      <AppText color="textSubtle">{t('about.licenseIntroduction')}</AppText>
      <Card className="px-4">
        <DividedList>
          {listPackageNotices().map((notice, index) => (
            <PackageNotice key={index} {...notice} />
          ))}
        </DividedList>
      </Card>
    </SheetBody>
  );
}
