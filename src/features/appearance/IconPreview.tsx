import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AppIconImage } from '@/components/artwork/AppIconImage';
import { Sky } from '@/components/artwork/Sky';
import { Button } from '@/components/controls/Button';
import { SheetBody } from '@/components/overlays/Sheet';
import { AppText } from '@/components/text/AppText';
import type { IconId } from '@/domain/settings';
import { useIsPremium } from '@/features/premium';

interface IconPreviewProps {
  iconId: IconId;
  onConfirm: (iconId: IconId) => void;
}

function NeighborIcon() {
  return <View className="h-[68px] w-[68px] rounded-field bg-skyControl" />;
}

/** Shows the icon with the name that this platform's launcher will put under it. */
export function IconPreview({ iconId, onConfirm }: IconPreviewProps) {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  const hasNeutralName = iconId === 'disguise' && platform === 'android';

  return (
    <SheetBody
      title={t(`appearance.icons.${iconId}`)}
      footer={
        <Button
          label={t(isPremium ? 'appearance.applyIcon' : 'appearance.unlock')}
          icon={isPremium ? undefined : 'sparkles'}
          onPress={() => onConfirm(iconId)}
        />
      }
    >
      <View className="overflow-hidden rounded-card border border-border">
        <Sky duneHeight={32} />
        <View className="flex-row justify-center gap-5 pt-8">
          <NeighborIcon />
          <View className="w-[68px]">
            <AppIconImage iconId={iconId} />
          </View>
          <NeighborIcon />
        </View>
        <AppText variant="label" color="onSky" align="center" className="pb-10 pt-1">
          {t(hasNeutralName ? 'appearance.disguiseName' : 'common.appName')}
        </AppText>
      </View>
      {iconId === 'disguise' && <AppText>{t('appearance.disguiseEffects')}</AppText>}
      <AppText color="textMuted">{t(`appearance.platformNotes.${platform}`)}</AppText>
    </SheetBody>
  );
}
