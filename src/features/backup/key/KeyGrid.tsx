import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import { splitIntoGroups } from '@/domain/recoveryKey';
import { useLocale } from '@/i18n/LocaleProvider';

/** The groups run from the left in both languages, as a number does, and each shows its position. */
export function KeyGrid({ recoveryKey }: { recoveryKey: string }) {
  const { t } = useTranslation();
  const { direction, formatNumber } = useLocale();
  return (
    <Card className={`flex-wrap p-2 ${direction === 'rtl' ? 'flex-row-reverse' : 'flex-row'}`}>
      {splitIntoGroups(recoveryKey).map((group, index) => (
        <View
          key={index}
          accessible
          aria-label={`${t('backup.key.group', { number: index + 1 })}: ${[...group].join(' ')}`}
          className="min-w-[33.33%] grow p-1"
        >
          <View className="rounded-field bg-surfaceMuted px-1 pb-2 pt-1">
            <AppText variant="caption" color="textSubtle" align="center">
              {formatNumber(index + 1)}
            </AppText>
            <AppText variant="recoveryKey" align="center">
              {group}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}
