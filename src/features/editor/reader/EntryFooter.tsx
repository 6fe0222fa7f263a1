import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/controls/Button';
import { useToastClearance } from '@/components/overlays/toastPosition';

export function EntryFooter({ onEdit }: { onEdit: () => void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keepToastsAbove = useToastClearance();
  return (
    <View
      className="flex-row items-center justify-center border-t border-border bg-surface px-3 pt-3"
      style={{ paddingBottom: Math.max(insets.bottom, 12) }}
      onLayout={keepToastsAbove}
    >
      <Button
        label={t('editor.edit')}
        icon="create-outline"
        variant="secondary"
        size="small"
        onPress={onEdit}
      />
    </View>
  );
}
