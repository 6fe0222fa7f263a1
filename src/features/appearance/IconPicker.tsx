import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIconImage } from '@/components/artwork/AppIconImage';
import { SwitchIndicator } from '@/components/controls/SwitchIndicator';
import { Touchable } from '@/components/controls/Touchable';
import { Card } from '@/components/layout/Card';
import { SectionLabel } from '@/components/layout/SettingsRow';
import { Sheet } from '@/components/overlays/Sheet';
import { AppText } from '@/components/text/AppText';
import { DEFAULT_SETTINGS, ICON_IDS, type IconId } from '@/domain/settings';
import { useIsPremium, useOpenPremiumSheet } from '@/features/premium';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useOverlayState } from '@/hooks/useOverlayState';
import { useSettings } from '@/hooks/useSettings';
import { useServices } from '@/services/ServicesContext';

import { AppearanceOption, LockBadge } from './AppearanceOption';
import { IconPreview } from './IconPreview';
import { useChangeAppIcon } from './useAppIcon';

const MARK_ICON_IDS = ICON_IDS.filter((iconId) => iconId !== 'disguise');

interface IconControlProps {
  activeIconId: IconId;
  onSelect: (iconId: IconId) => void;
}

function MarkIcons({ activeIconId, onSelect }: IconControlProps) {
  const { t } = useTranslation();
  return (
    <Card className="p-3">
      <View role="radiogroup" className="flex-row justify-between">
        {MARK_ICON_IDS.map((iconId) => (
          <View key={iconId} className="w-[23%] max-w-20">
            <AppearanceOption
              name={t(`appearance.icons.${iconId}`)}
              isFree={iconId === DEFAULT_SETTINGS.iconId}
              isSelected={iconId === activeIconId}
              onSelect={() => onSelect(iconId)}
            >
              <AppIconImage iconId={iconId} />
            </AppearanceOption>
          </View>
        ))}
      </View>
    </Card>
  );
}

function DisguiseSwitch({ activeIconId, onSelect }: IconControlProps) {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const isOn = activeIconId === 'disguise';
  const isStacked = useHasLargeText();
  return (
    <Card className="pe-4 ps-3">
      <Touchable
        role="switch"
        aria-checked={isOn}
        onPress={() => onSelect(isOn ? DEFAULT_SETTINGS.iconId : 'disguise')}
        className={`gap-2 py-3 ${isStacked ? 'items-start' : 'flex-row items-center'}`}
      >
        <View className="w-[72px] p-[5px]">
          <AppIconImage iconId="disguise" />
          {!isPremium && <LockBadge />}
        </View>
        <View className={isStacked ? 'w-full' : 'flex-1'}>
          <AppText variant="headline">{t('appearance.icons.disguise')}</AppText>
          <AppText variant="caption" color="textSubtle">
            {t('appearance.disguiseDescription')}
          </AppText>
        </View>
        <SwitchIndicator isOn={isOn} />
      </Touchable>
    </Card>
  );
}

/** Choosing an icon opens its preview, where the change is explained and confirmed. */
export function IconPicker() {
  const { t } = useTranslation();
  const { appIcons } = useServices();
  const { iconId: activeIconId } = useSettings();
  const isPremium = useIsPremium();
  const openPremiumSheet = useOpenPremiumSheet();
  const changeAppIcon = useChangeAppIcon();
  const preview = useOverlayState<IconId>();

  function openPreview(iconId: IconId) {
    if (iconId !== activeIconId) preview.open(iconId);
  }

  function confirmIcon(iconId: IconId) {
    preview.close();
    if (isPremium) changeAppIcon(iconId);
    else openPremiumSheet();
  }

  return (
    <View className="gap-3">
      <SectionLabel title={t('appearance.icon')} />
      {appIcons.isSupported() ? (
        <>
          <MarkIcons activeIconId={activeIconId} onSelect={openPreview} />
          <DisguiseSwitch activeIconId={activeIconId} onSelect={openPreview} />
        </>
      ) : (
        <AppText color="textMuted">{t('appearance.iconsUnsupported')}</AppText>
      )}
      <Sheet isOpen={preview.isOpen} onClose={preview.close}>
        {preview.value && <IconPreview iconId={preview.value} onConfirm={confirmIcon} />}
      </Sheet>
    </View>
  );
}
