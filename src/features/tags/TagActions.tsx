import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { showToast } from '@/components/overlays/toast';
import { AppText } from '@/components/text/AppText';
import { deleteUnusedTag, restoreDeletedTag } from '@/db/tagRemoval';
import { countTagUses } from '@/db/tagUsage';
import type { Tag } from '@/domain/records';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useSingleFlight } from '@/hooks/useSingleFlight';

interface TagActionsProps {
  tag: Tag;
  onMerge: () => void;
  onDeleted: () => void;
}

/** How often `tag` is used, with Merge, and Delete when no record has it. */
export function TagActions({ tag, onMerge, onDeleted }: TagActionsProps) {
  const { t } = useTranslation();
  const deleteMutation = useDatabaseMutation(deleteUnusedTag);
  const restoreMutation = useDatabaseMutation(restoreDeletedTag);
  const { data: useCount } = useDatabaseQuery(
    ['tagUseCount', tag.id],
    (sql) => countTagUses(sql, tag.id),
    { gcTime: 0 },
  );

  const deleteTag = useSingleFlight(async () => {
    const row = await deleteMutation.mutateAsync(tag.id);
    onDeleted();
    showToast({
      message: t('tags.deletedToast', { name: tag.name }),
      action: { label: t('common.undo'), onPress: () => restoreMutation.mutate(row) },
    });
  });

  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <AppText variant="caption" color="textSubtle" className="grow">
        {useCount !== undefined &&
          (useCount === 0 ? t('tags.unused') : t('tags.useCount', { value: useCount }))}
      </AppText>
      {useCount === 0 && (
        <Button
          label={t('common.delete')}
          icon="trash-outline"
          variant="danger"
          size="small"
          onPress={deleteTag}
        />
      )}
      <Button
        label={t('tags.merge')}
        icon="git-merge-outline"
        variant="secondary"
        size="small"
        onPress={onMerge}
      />
    </View>
  );
}
