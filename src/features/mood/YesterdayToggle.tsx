import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/artwork/Icon';
import { Touchable } from '@/components/controls/Touchable';
import { AppText } from '@/components/text/AppText';
import { useServices } from '@/services/ServicesContext';

interface YesterdayToggleProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function YesterdayToggle({ isOn, onChange }: YesterdayToggleProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();

  function toggleYesterday() {
    haptics.play('selection');
    onChange(!isOn);
  }

  const color = isOn ? 'onPrimary' : 'textMuted';
  return (
    <Touchable
      role="checkbox"
      aria-label={t('mood.aboutYesterday')}
      aria-checked={isOn}
      onPress={toggleYesterday}
      className="min-h-11 max-w-full justify-center self-start"
    >
      <View
        className={`min-h-8 flex-row items-center gap-1 rounded-field px-2.5 ${isOn ? 'bg-primary' : 'bg-surfaceMuted'}`}
      >
        <Icon name={isOn ? 'checkmark' : 'arrow-undo-outline'} size={14} color={color} />
        <AppText variant="caption" color={color} className="shrink">
          {t('mood.aboutYesterday')}
        </AppText>
      </View>
    </Touchable>
  );
}
