import { useImperativeHandle, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Chip } from '@/components/controls/Chip';
import { TextField } from '@/components/controls/TextField';
import { QueryContent } from '@/components/status/QueryContent';
import { createTag, listTags, updateTag } from '@/db/tags';
import type { Transaction } from '@/db/write';
import { TEXT_LIMITS } from '@/domain/records';
import { findTagByName, isValidTagName, normalizeTagName } from '@/domain/tags';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTagsQuery } from '@/hooks/useTags';

import { TagChips } from './TagChips';

/** Resolves to the id of the tag called `name`, which it creates or restores as needed. */
async function ensureTag(transaction: Transaction, name: string): Promise<string> {
  const tag = findTagByName(await listTags(transaction), name);
  if (!tag) return createTag(transaction, { name, emoji: null });
  if (tag.archived) await updateTag(transaction, { ...tag, archived: false });
  return tag.id;
}

export interface TagPickerHandle {
  /**
   * Adds a name that is typed but not yet added, and resolves to the selected ids. It rejects when
   * the name is too long or its write fails; both are already shown to the user.
   */
  submitNewTag(): Promise<string[]>;
}

interface TagPickerProps {
  ref: Ref<TagPickerHandle>;
  tagIds: string[];
  onChange: (tagIds: string[]) => void;
}

/** Offers the active tags, and the archived ones that the record already had. */
export function TagPicker({ ref, tagIds, onChange }: TagPickerProps) {
  const { t } = useTranslation();
  const tagsQuery = useTagsQuery();
  const tagMutation = useDatabaseMutation(ensureTag);
  const [initialTagIds] = useState(tagIds);
  const [newName, setNewName] = useState<string | null>(null);

  async function submitNewTag(): Promise<string[]> {
    if (newName === null || normalizeTagName(newName) === '') return tagIds;
    if (!isValidTagName(newName)) throw new Error('newName is longer than TEXT_LIMITS.tagName.');
    const nextTagIds = [...new Set([...tagIds, await tagMutation.mutateAsync(newName)])];
    setNewName(null);
    onChange(nextTagIds);
    return nextTagIds;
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
            tags={tags.filter((tag) => !tag.archived || initialTagIds.includes(tag.id))}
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
