import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { ScreenScroll } from '@/components/layout/Screen';
import { SettingsGroup } from '@/components/layout/SettingsRow';
import { showToast } from '@/components/overlays/toast';
import { EmptyState } from '@/components/status/EmptyState';
import { AppText } from '@/components/text/AppText';
import { setTagArchived } from '@/db/tags';
import { TAG_KINDS, type Tag } from '@/domain/records';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useSingleFlight } from '@/hooks/useSingleFlight';

import { TagRow } from './TagRow';
import { useTagSearch } from './useTagSearch';
import { TAG_PAGE_SIZE, useVisibleCount } from './useVisibleCount';

interface TagGroupProps {
  title: string;
  tags: Tag[];
  onEdit: (tag: Tag) => void;
  onToggleArchived: (tag: Tag) => void;
}

function TagGroup({ title, tags, onEdit, onToggleArchived }: TagGroupProps) {
  const { t } = useTranslation();
  const { visibleCount, showMore } = useVisibleCount(TAG_PAGE_SIZE);
  if (tags.length === 0) return null;
  return (
    <SettingsGroup title={title}>
      {tags.slice(0, visibleCount).map((tag) => (
        <TagRow
          key={tag.id}
          tag={tag}
          onEdit={() => onEdit(tag)}
          onToggleArchived={() => onToggleArchived(tag)}
        />
      ))}
      {tags.length > visibleCount && (
        <Button label={t('tags.more')} icon="chevron-down" variant="plain" onPress={showMore} />
      )}
    </SettingsGroup>
  );
}

/** The active tags of each kind, then the archived ones. */
export function TagGroups({ tags, onEdit }: Pick<TagGroupProps, 'tags' | 'onEdit'>) {
  const { t } = useTranslation();
  const archiveMutation = useDatabaseMutation(setTagArchived);
  const { searchField, matchingTags } = useTagSearch(tags);

  const toggleArchived = useSingleFlight(async (tag: Tag) => {
    await archiveMutation.mutateAsync({ id: tag.id, archived: !tag.archived });
    showToast({
      message: t(tag.archived ? 'tags.restoredToast' : 'tags.archivedToast', { name: tag.name }),
      action: { label: t('common.undo'), onPress: () => archiveMutation.mutate(tag) },
    });
  });

  return (
    <ScreenScroll>
      {searchField}
      {tags.every((tag) => tag.archived) && (
        <EmptyState
          illustration="box"
          title={t('tags.emptyTitle')}
          message={t('tags.emptyMessage')}
        />
      )}
      {TAG_KINDS.map((kind) => (
        <TagGroup
          key={kind}
          title={t(`tags.kinds.${kind}`)}
          tags={matchingTags.filter((tag) => !tag.archived && tag.kind === kind)}
          onEdit={onEdit}
          onToggleArchived={toggleArchived}
        />
      ))}
      <TagGroup
        title={t('tags.archived')}
        tags={matchingTags.filter((tag) => tag.archived)}
        onEdit={onEdit}
        onToggleArchived={toggleArchived}
      />
      <AppText variant="caption" color="textSubtle" className="px-1">
        {t('tags.archiveExplanation')}
      </AppText>
    </ScreenScroll>
  );
}
