import { useImperativeHandle, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Chip } from '@/components/controls/Chip';
import { TextField } from '@/components/controls/TextField';
import { showToast } from '@/components/overlays/toast';
import { QueryContent } from '@/components/status/QueryContent';
import { createTag, listTags } from '@/db/tags';
import type { Transaction } from '@/db/write';
import { TEXT_LIMITS, type MoodScore } from '@/domain/records';
import { findTagByName, isValidTagName, normalizeTagName } from '@/domain/tags';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTagsQuery } from '@/hooks/useTags';

import { TagChips } from './TagChips';
import { useSeenIds } from './useSeenIds';

/** Resolves to the id of the tag called `name`, which it creates if needed. An archived tag stays so. */
async function ensureTag(transaction: Transaction, name: string): Promise<string> {
  const tag = findTagByName(await listTags(transaction), name);
  return tag?.id ?? createTag(transaction, { name, emoji: null });
}

export interface TagPickerHandle {
  /**
   * Selects a name that is typed but not yet added, or tells the user that it is too long. It
   * rejects when the write fails, which is already shown to the user.
   */
  submitNewTag(): Promise<void>;
}

interface TagPickerProps {
  ref: Ref<TagPickerHandle>;
  score: MoodScore | null;
  tagIds: string[];
  /** Tags that the record had before the picker mounted. */
  earlierTagIds?: string[];
  onChange: (tagIds: string[]) => void;
}

/** Offers the active tags, and the archived ones that the record has had during this edit. */
export function TagPicker({ ref, score, tagIds, earlierTagIds = [], onChange }: TagPickerProps) {
  const { t } = useTranslation();
  const tagsQuery = useTagsQuery();
  const tagMutation = useDatabaseMutation(ensureTag);
  const seenIds = useSeenIds([...earlierTagIds, ...tagIds]);
  const [newName, setNewName] = useState<string | null>(null);

  async function submitNewTag(): Promise<void> {
    if (newName === null || normalizeTagName(newName) === '') return;
    if (!isValidTagName(newName)) {
      showToast({ message: t('tags.notAdded', { limit: TEXT_LIMITS.tagName }), isError: true });
      return;
    }
    onChange([...new Set([...tagIds, await tagMutation.mutateAsync(newName)])]);
    setNewName(null);
  }

  const addTag = useSingleFlight(submitNewTag);
  useImperativeHandle(ref, () => ({ submitNewTag }));

  return (
    <View className="gap-3">
      {/* Above the chips, where the keyboard cannot push it out of the sheet. */}
      {newName !== null && (
        <View className="flex-row items-start gap-2">
          <View className="flex-1">
            <TextField
              autoFocus
              label={t('tags.name')}
              value={newName}
              limit={TEXT_LIMITS.tagName}
              returnKeyType="done"
              onChangeText={setNewName}
              onSubmitEditing={() => addTag()}
            />
          </View>
          <Button
            label={t('tags.add')}
            variant="secondary"
            disabled={!isValidTagName(newName)}
            onPress={addTag}
          />
        </View>
      )}
      <QueryContent query={tagsQuery}>
        {(tags) => (
          <TagChips
            tags={tags.filter((tag) => !tag.archived || seenIds.has(tag.id))}
            score={score}
            titles="questions"
            selectedIds={tagIds}
            onChange={onChange}
          >
            {newName === null && (
              <Chip label={t('tags.newTag')} icon="add" onPress={() => setNewName('')} />
            )}
          </TagChips>
        )}
      </QueryContent>
    </View>
  );
}
