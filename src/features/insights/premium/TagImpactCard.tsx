import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { DividedList } from '@/components/layout/DividedList';
import { AppText } from '@/components/text/AppText';
import { MIN_TAG_LOG_COUNT, type TagImpact } from '@/domain/insights';

import { describeImpacts } from './describeImpact';
import { TagImpactRow } from './TagImpactRow';
import { CardHeading } from '../CardHeading';

const INITIAL_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 20;

interface TagImpactCardProps {
  tagImpacts: TagImpact[];
  onOpenTag: (tagId: string) => void;
}

export function TagImpactCard({ tagImpacts, onOpenTag }: TagImpactCardProps) {
  const { t } = useTranslation();
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  const subject = t('insights.impact.title');

  if (tagImpacts.length === 0) {
    return (
      <Card>
        <CardHeading subject={subject} sentence={t('insights.impact.emptyTitle')} />
        <AppText variant="caption" color="textSubtle">
          {t('insights.impact.emptyMessage', { minimum: MIN_TAG_LOG_COUNT })}
        </AppText>
      </Card>
    );
  }

  // The tag that the sentence names always has its row.
  const namedIndex = tagImpacts.findIndex(({ isSignificant }) => isSignificant);
  const rows = tagImpacts.slice(0, Math.max(rowLimit, namedIndex + 1));
  return (
    <Card className="gap-1 p-4">
      <CardHeading subject={subject} sentence={describeImpacts(t, tagImpacts)} />
      <View>
        <DividedList>
          {rows.map((tagImpact) => (
            <TagImpactRow
              key={tagImpact.tag.id}
              tagImpact={tagImpact}
              onPress={() => onOpenTag(tagImpact.tag.id)}
            />
          ))}
        </DividedList>
      </View>
      {rows.length < tagImpacts.length && (
        <Button
          label={t('insights.impact.showMore')}
          variant="plain"
          size="small"
          onPress={() => setRowLimit(rows.length + ADDED_ROW_COUNT)}
        />
      )}
      <AppText variant="caption" color="textSubtle">
        {t('insights.impact.disclaimer')} {t('insights.impact.legend')}
      </AppText>
    </Card>
  );
}
