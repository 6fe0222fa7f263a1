import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/artwork/Icon';
import { Button } from '@/components/controls/Button';
import { Touchable } from '@/components/controls/Touchable';
import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import { InsightSketch, useOpenPremiumSheet, type InsightBenefit } from '@/features/premium';

interface LockedCardProps {
  benefit: InsightBenefit;
  /** Only the first of several locked cards has the button. */
  hasButton?: boolean;
}

/** Replaces the data of a Premium card for a free user. */
export function LockedCard({ benefit, hasButton = false }: LockedCardProps) {
  const { t } = useTranslation();
  const openPremiumSheet = useOpenPremiumSheet();
  const title = t(`insights.${benefit}.title`);
  return (
    <Card className="gap-3 p-4">
      <View>
        <AppText role="heading" variant="sentence">
          {title}
        </AppText>
        <AppText variant="caption" color="textSubtle">
          {t(`insights.${benefit}.upsell`)}
        </AppText>
      </View>
      <Touchable
        aria-label={t('insights.locked', { name: title })}
        onPress={openPremiumSheet}
        className="overflow-hidden rounded-field"
      >
        <View className="h-32">
          <InsightSketch benefit={benefit} isBlurred />
        </View>
        <View className="flex-row items-center justify-center gap-1.5 bg-accentSoft px-3.5 py-1.5">
          <Icon name="lock-closed" size={14} color="accent" />
          <AppText variant="label" color="accent" className="shrink">
            {t('insights.illustration')}
          </AppText>
        </View>
      </Touchable>
      {hasButton && <Button label={t('insights.unlock')} onPress={openPremiumSheet} />}
    </Card>
  );
}
