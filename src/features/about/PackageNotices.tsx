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
  packageNames: string[];
  licenseId: string;
  paragraphs: string[];
}

function PackageNotice({ packageNames, licenseId, paragraphs }: PackageNoticeProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-14 flex-row items-center gap-3 py-2.5"
      >
        <View className="flex-1">
          <UserText
            variant="label"
            numberOfLines={isExpanded ? undefined : 1}
            text={packageNames.join(', ')}
          />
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
          {packageNotices.map((notice, index) => (
            <PackageNotice key={index} {...notice} />
          ))}
        </DividedList>
      </Card>
    </SheetBody>
  );
}
