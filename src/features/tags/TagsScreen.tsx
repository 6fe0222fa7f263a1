import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { StackScreen } from '@/components/layout/Screen';
import { Sheet } from '@/components/overlays/Sheet';
import { QueryContent } from '@/components/status/QueryContent';
import type { Tag } from '@/domain/records';
import { useOverlayState } from '@/hooks/useOverlayState';
import { useTagsQuery } from '@/hooks/useTags';

import { TagActions } from './TagActions';
import { TagForm } from './TagForm';
import { TagGroups } from './TagGroups';
import { TagMergeForm } from './TagMergeForm';

interface TagEditorProps {
  /** Null for a new tag. */
  tag: Tag | null;
  allTags: Tag[];
  onClose: () => void;
}

function TagEditor({ tag, allTags, onClose }: TagEditorProps) {
  const [isMerging, setIsMerging] = useState(false);
  if (tag && isMerging) return <TagMergeForm source={tag} allTags={allTags} onMerged={onClose} />;
  return (
    <TagForm tag={tag} allTags={allTags} onSaved={onClose}>
      {tag && <TagActions tag={tag} onMerge={() => setIsMerging(true)} onDeleted={onClose} />}
    </TagForm>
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
              <TagEditor
                key={sheet.value?.id}
                tag={sheet.value ?? null}
                allTags={tags}
                onClose={sheet.close}
              />
            </Sheet>
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}
