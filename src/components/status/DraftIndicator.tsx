import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { DraftAutosave } from '@/hooks/useDraftAutosave';
import { FIXED_CONTROL_FONT_SCALE } from '@/theme/typography';

import { Icon } from '../artwork/Icon';
import { AppText } from '../text/AppText';

export function DraftIndicator({ autosave }: { autosave: DraftAutosave }) {
  const { t } = useTranslation();
  const status = useStore(autosave.statusStore);
  if (status === 'idle') return null;
  const color = status === 'saved' ? 'textSubtle' : 'danger';
  return (
    <View className="shrink flex-row items-center gap-1">
      <Icon name={status === 'saved' ? 'checkmark' : 'alert-circle'} size={14} color={color} />
      <AppText
        variant="caption"
        color={color}
        className="shrink"
        maxFontSizeMultiplier={FIXED_CONTROL_FONT_SCALE}
      >
        {t(`common.draft.${status}`)}
      </AppText>
    </View>
  );
}
