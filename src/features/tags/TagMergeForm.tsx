import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { SheetBody } from '@/components/overlays/Sheet';
import { showToast } from '@/components/overlays/toast';
import { AppText } from '@/components/text/AppText';
import { mergeTags } from '@/db/tagRemoval';
import type { Tag } from '@/domain/records';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useSingleFlight } from '@/hooks/useSingleFlight';

import { TagChips } from './TagChips';

interface TagMergeFormProps {
  source: Tag;
  allTags: Tag[];
  onMerged: () => void;
}

export function TagMergeForm({ source, allTags, onMerged }: TagMergeFormProps) {
  const { t } = useTranslation();
  const [targetId, setTargetId] = useState<string>();
  const mergeMutation = useDatabaseMutation(mergeTags);
  const candidates = allTags.filter((tag) => tag.id !== source.id && !tag.archived);
  const target = candidates.find((tag) => tag.id === targetId);
  const { name } = source;

  const mergeIntoTarget = useSingleFlight(async () => {
    if (!target) return;
    await mergeMutation.mutateAsync({ sourceId: source.id, targetId: target.id });
    onMerged();
    showToast({ message: t('tags.mergedToast', { name, targetName: target.name }) });
  });

  return (
    <SheetBody
      title={t('tags.mergeTitle', { name })}
      footer={
        <Button
          label={target ? t('tags.mergeInto', { name: target.name }) : t('tags.merge')}
          disabled={!target}
          onPress={mergeIntoTarget}
        />
      }
    >
      <AppText color="textMuted">{t('tags.mergeExplanation', { name })}</AppText>
      <TagChips
        tags={candidates}
        selectedIds={target ? [target.id] : []}
        onChange={(selectedIds) => setTargetId(selectedIds.at(-1))}
      />
    </SheetBody>
  );
}
