import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/artwork/Icon';
import { IconButton } from '@/components/controls/IconButton';
import { Touchable } from '@/components/controls/Touchable';
import { AppText } from '@/components/text/AppText';
import type { Tag } from '@/domain/records';

interface TagRowProps {
  tag: Tag;
  onEdit: () => void;
  onToggleArchived: () => void;
}

export function TagRow({ tag, onEdit, onToggleArchived }: TagRowProps) {
  const { t } = useTranslation();
  const { name, emoji, kind, archived } = tag;
  return (
    <View className="-me-2 flex-row items-center">
      <Touchable
        aria-label={t('tags.edit', { name })}
        onPress={onEdit}
        className="min-h-14 flex-1 flex-row items-center gap-3 py-2"
      >
        <View className="h-9 w-9 items-center justify-center rounded-xl bg-surfaceMuted">
          {emoji ? (
            <AppText variant="journal" allowFontScaling={false}>
              {emoji}
            </AppText>
          ) : (
            <Icon
              name={kind === 'feeling' ? 'heart-outline' : 'pricetag-outline'}
              size={18}
              color="textSubtle"
            />
          )}
        </View>
        <AppText color={archived ? 'textSubtle' : 'text'} className="flex-1">
          {name}
        </AppText>
        <View className="px-2">
          <Icon name="create-outline" size={23} color="textSubtle" />
        </View>
      </Touchable>
      <IconButton
        icon={archived ? 'arrow-undo-outline' : 'archive-outline'}
        label={t(archived ? 'tags.restore' : 'tags.archive', { name })}
        color={archived ? 'primary' : 'textSubtle'}
        onPress={onToggleArchived}
      />
    </View>
  );
}
