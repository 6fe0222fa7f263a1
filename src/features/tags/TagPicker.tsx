import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { QueryContent } from '@/components/QueryContent';
import { TextField } from '@/components/TextField';
import { createTag, listTags, updateTag } from '@/db/tags';
import type { Transaction } from '@/db/write';
import { TEXT_LIMITS } from '@/domain/records';
import { findTagByName, isValidTagName } from '@/domain/tags';
import { toggleItem } from '@/domain/toggleItem';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTagsQuery } from '@/hooks/useTags';
import { useServices } from '@/services/ServicesContext';

/** Resolves to the id of the tag called `name`, which it creates or restores as needed. */
async function ensureTag(transaction: Transaction, name: string): Promise<string> {
  const tag = findTagByName(await listTags(transaction), name);
  if (!tag) return createTag(transaction, { name, emoji: null });
  if (tag.archived) await updateTag(transaction, { ...tag, archived: false });
  return tag.id;
}

function NewTagField({ onAdded }: { onAdded: (tagId: string) => void }) {
  const { t } = useTranslation();
  const [name, setName] = useState('');
  const mutation = useDatabaseMutation(ensureTag);
  const isValid = isValidTagName(name);

  const addTag = useSingleFlight(async () => {
    if (isValid) onAdded(await mutation.mutateAsync(name));
  });

  return (
    <View className="flex-row items-start gap-2">
      <View className="flex-1">
        <TextField
          autoFocus
          label={t('tags.name')}
          value={name}
          limit={TEXT_LIMITS.tagName}
          returnKeyType="done"
          onChangeText={setName}
          onSubmitEditing={() => addTag()}
        />
      </View>
      <Button label={t('tags.add')} variant="secondary" disabled={!isValid} onPress={addTag} />
    </View>
  );
}

interface TagPickerProps {
  tagIds: string[];
  onChange: (tagIds: string[]) => void;
}

/** Offers the active tags, and the archived ones that the record already had. */
export function TagPicker({ tagIds, onChange }: TagPickerProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const tagsQuery = useTagsQuery();
  const [initialTagIds] = useState(tagIds);
  const [isAdding, setIsAdding] = useState(false);

  function toggleTag(tagId: string) {
    haptics.play('selection');
    onChange(toggleItem(tagIds, tagId));
  }

  function selectAddedTag(tagId: string) {
    setIsAdding(false);
    if (!tagIds.includes(tagId)) onChange([...tagIds, tagId]);
  }

  return (
    <QueryContent query={tagsQuery}>
      {(tags) => (
        <View className="gap-3">
          <View className="flex-row flex-wrap gap-2">
            {tags
              .filter((tag) => !tag.archived || initialTagIds.includes(tag.id))
              .map((tag) => (
                <Chip
                  key={tag.id}
                  role="checkbox"
                  label={tag.name}
                  emoji={tag.emoji}
                  isSelected={tagIds.includes(tag.id)}
                  onPress={() => toggleTag(tag.id)}
                />
              ))}
            {!isAdding && (
              <Chip label={t('tags.newTag')} icon="add" onPress={() => setIsAdding(true)} />
            )}
          </View>
          {isAdding && <NewTagField onAdded={selectAddedTag} />}
        </View>
      )}
    </QueryContent>
  );
}
