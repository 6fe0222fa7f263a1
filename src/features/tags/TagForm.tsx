import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { TextField } from '@/components/controls/TextField';
import { SectionLabel } from '@/components/layout/SettingsRow';
import { SheetBody } from '@/components/overlays/Sheet';
import { createTag, updateTag, type TagContent } from '@/db/tags';
import { TAG_KINDS, TEXT_LIMITS, type Tag } from '@/domain/records';
import { findTagNameError, type TagNameError } from '@/domain/tags';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useServices } from '@/services/ServicesContext';

import { EmojiPicker } from './EmojiPicker';

interface TagFormProps {
  /** Null for a new tag. */
  tag: Tag | null;
  allTags: Tag[];
  onSaved: () => void;
  /** Follows the title. */
  children?: ReactNode;
}

export function TagForm({ tag, allTags, onSaved, children }: TagFormProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [name, setName] = useState(tag?.name ?? '');
  const [emoji, setEmoji] = useState(tag?.emoji ?? null);
  const [kind, setKind] = useState(tag?.kind ?? 'activity');
  const [nameError, setNameError] = useState<TagNameError | null>(null);
  const saveMutation = useDatabaseMutation(async (transaction, content: TagContent) => {
    await (tag ? updateTag(transaction, { ...tag, ...content }) : createTag(transaction, content));
  });

  const saveTag = useSingleFlight(async () => {
    const otherTags = allTags.filter(({ id }) => id !== tag?.id);
    const error = findTagNameError(name, otherTags);
    setNameError(error);
    if (error) return haptics.play('warning');
    await saveMutation.mutateAsync({ name, emoji, kind });
    haptics.play('success');
    onSaved();
  });

  function changeName(nextName: string) {
    setName(nextName);
    setNameError(null);
  }

  return (
    <SheetBody
      title={t(tag ? 'tags.editTag' : 'tags.newTag')}
      footer={
        <>
          <TextField
            label={t('tags.name')}
            value={name}
            limit={TEXT_LIMITS.tagName}
            errorMessage={
              nameError ? t(`tags.errors.${nameError}`, { limit: TEXT_LIMITS.tagName }) : undefined
            }
            returnKeyType="done"
            onChangeText={changeName}
            onSubmitEditing={() => saveTag()}
          />
          <Button label={t(tag ? 'common.save' : 'tags.add')} onPress={saveTag} />
        </>
      }
    >
      {children}
      <SegmentedControl
        segments={TAG_KINDS.map((value) => ({ value, label: t(`tags.kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <SectionLabel title={t('tags.emoji')} />
      <EmojiPicker emoji={emoji} onChange={setEmoji} />
    </SheetBody>
  );
}
