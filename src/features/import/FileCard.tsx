import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/layout/Card';
import { FeatureRow } from '@/components/layout/FeatureRow';
import { AppText } from '@/components/text/AppText';
import { DatePair } from '@/components/text/DatePair';
import type { DayRange } from '@/domain/day';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import type { ImportSource } from './sources/importSource';

interface FileCardProps {
  source: ImportSource;
  fileName: string;
  dayRange: DayRange | null;
}

export function FileCard({ source, fileName, dayRange }: FileCardProps) {
  const { t } = useTranslation();
  const isStacked = useHasLargeText();
  return (
    <Card className="gap-3 p-4">
      <FeatureRow
        {...source.badge}
        title={t(`importing.sources.${source.id}.name`)}
        description={fileName}
      />
      {dayRange && (
        <View className="gap-1 border-t border-border pt-3">
          {(['firstDay', 'lastDay'] as const).map((bound) => (
            <View key={bound} className={isStacked ? '' : 'flex-row gap-3'}>
              <AppText variant="caption" color="textSubtle" className="min-w-9">
                {t(`common.range.${bound}`)}
              </AppText>
              <DatePair day={dayRange[bound]} />
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
