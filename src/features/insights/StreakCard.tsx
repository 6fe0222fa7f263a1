import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/layout/Card';
import { FeatureRow } from '@/components/layout/FeatureRow';
import { QueryContent } from '@/components/status/QueryContent';
import { useStreakQuery } from '@/hooks/useStreak';

const STREAKS = [
  { name: 'current', icon: 'flame', tone: 'accent' },
  { name: 'longest', icon: 'trophy', tone: 'primary' },
] as const;

export function StreakCard() {
  const { t } = useTranslation();
  const query = useStreakQuery();
  return (
    <Card className="flex-row flex-wrap gap-3 p-4">
      <QueryContent query={query}>
        {(streak) =>
          STREAKS.map(({ name, icon, tone }) => (
            <View key={name} accessible className="grow basis-[148px]">
              <FeatureRow
                icon={icon}
                tone={tone}
                title={t('common.dayCount', { count: streak[name] })}
                description={t(`insights.streaks.${name}`)}
              />
            </View>
          ))
        }
      </QueryContent>
    </Card>
  );
}
