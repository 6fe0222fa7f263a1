import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/artwork/Icon';
import { Touchable } from '@/components/controls/Touchable';
import { useTheme } from '@/theme/ThemeProvider';

/** Floats above the list at its bottom end corner. */
export function WriteButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t('common.write')}
      onPress={onPress}
      className="absolute bottom-4 end-5 h-14 w-14 items-center justify-center rounded-button bg-primary"
      style={{ boxShadow: `0 6px 16px ${colors.skyShade}` }}
    >
      <Icon name="create-outline" size={26} color="onPrimary" />
    </Touchable>
  );
}
