import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { ScreenScroll, StackScreen } from '@/components/layout/Screen';
import { SettingsGroup } from '@/components/layout/SettingsRow';
import { Sheet } from '@/components/overlays/Sheet';
import { showToast } from '@/components/overlays/toast';
import { EmptyState } from '@/components/status/EmptyState';
import { QueryContent } from '@/components/status/QueryContent';
import { AppText } from '@/components/text/AppText';
import { setTagArchived } from '@/db/tags';
import type { Tag } from '@/domain/records';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useOverlayState } from '@/hooks/useOverlayState';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTagsQuery } from '@/hooks/useTags';

import { TagForm } from './TagForm';
import { TagRow } from './TagRow';

function TagGroups({ tags, onEdit }: { tags: Tag[]; onEdit: (tag: Tag) => void }) {
  const { t } = useTranslation();
  const archiveMutation = useDatabaseMutation(setTagArchived);
  const activeTags = tags.filter((tag) => !tag.archived);
  const archivedTags = tags.filter((tag) => tag.archived);

  const toggleArchived = useSingleFlight(async (tag: Tag) => {
    await archiveMutation.mutateAsync({ id: tag.id, archived: !tag.archived });
    showToast({
      message: t(tag.archived ? 'tags.restoredToast' : 'tags.archivedToast', { name: tag.name }),
      action: { label: t('common.undo'), onPress: () => archiveMutation.mutate(tag) },
    });
  });

  function renderRow(tag: Tag) {
    return (
      <TagRow
        key={tag.id}
        tag={tag}
        onEdit={() => onEdit(tag)}
        onToggleArchived={() => toggleArchived(tag)}
      />
    );
  }

  return (
    <ScreenScroll>
      {activeTags.length === 0 ? (
        <EmptyState
          illustration="box"
          title={t('tags.emptyTitle')}
          message={t('tags.emptyMessage')}
        />
      ) : (
        <SettingsGroup>{activeTags.map(renderRow)}</SettingsGroup>
      )}
      {archivedTags.length > 0 && (
        <SettingsGroup title={t('tags.archived')}>{archivedTags.map(renderRow)}</SettingsGroup>
      )}
      <AppText variant="caption" color="textSubtle" className="px-1">
        {t('tags.archiveExplanation')}
      </AppText>
    </ScreenScroll>
  );
}

export function TagsScreen() {
  const { t } = useTranslation();
  const query = useTagsQuery();
  const sheet = useOverlayState<Tag | null>();

  return (
    <StackScreen
      title={t('tags.title')}
      action={
        query.isSuccess && (
          <Button label={t('tags.newTag')} size="small" onPress={() => sheet.open(null)} />
        )
      }
    >
      <QueryContent query={query}>
        {(tags) => (
          <>
            <TagGroups tags={tags} onEdit={sheet.open} />
            <Sheet isOpen={sheet.isOpen} onClose={sheet.close}>
              <TagForm
                key={sheet.value?.id}
                tag={sheet.value ?? null}
                allTags={tags}
                onSaved={sheet.close}
              />
            </Sheet>
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}
