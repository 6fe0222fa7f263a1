import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import type { TagFrequency } from '@/db/insights';
import { TAG_KINDS } from '@/domain/records';
import { useLocale } from '@/i18n/LocaleProvider';

import { formatTagLabel } from './formatTagLabel';

const MAX_TAG_COUNT_PER_KIND = 5;

function FrequencyChip({ tag, onPress }: { tag: TagFrequency; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  return (
    <Touchable
      aria-label={t('insights.times', { name: tag.name, count: tag.recordCount })}
      onPress={onPress}
      className="min-h-11 max-w-full justify-center py-1"
    >
      <View className="flex-row items-center gap-2 rounded-full bg-surfaceMuted px-3 py-1.5">
        <AppText variant="label" numberOfLines={1} className="shrink">
          {formatTagLabel(tag)}
        </AppText>
        <View className="h-3.5 w-px bg-textSubtle opacity-40" />
        <AppText variant="label" color="textMuted">
          {formatNumber(tag.recordCount)}
        </AppText>
      </View>
    </Touchable>
  );
}

interface TagFrequencyCardProps {
  title: string;
  /** Most frequent first. */
  tagFrequencies: TagFrequency[];
  onOpenTag: (tagId: string) => void;
}

export function TagFrequencyCard({ title, tagFrequencies, onOpenTag }: TagFrequencyCardProps) {
  const { t } = useTranslation();
  const groups = TAG_KINDS.map((kind) => ({
    kind,
    tags: tagFrequencies.filter((tag) => tag.kind === kind).slice(0, MAX_TAG_COUNT_PER_KIND),
  })).filter(({ tags }) => tags.length > 0);

  return (
    <Card className="gap-1.5 px-4 pb-3 pt-4">
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      {groups.length === 0 && (
        <AppText variant="caption" color="textSubtle">
          {t('insights.frequency.empty')}
        </AppText>
      )}
      {groups.map(({ kind, tags }) => (
        <View key={kind}>
          <AppText variant="caption" color="textSubtle">
            {t(`insights.frequency.kinds.${kind}`)}
          </AppText>
          <View className="flex-row flex-wrap gap-x-2">
            {tags.map((tag) => (
              <FrequencyChip key={tag.id} tag={tag} onPress={() => onOpenTag(tag.id)} />
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}
