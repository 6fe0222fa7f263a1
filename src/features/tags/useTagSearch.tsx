import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/controls/TextField';
import { AppText } from '@/components/text/AppText';
import type { Tag } from '@/domain/records';
import { normalizeTagName } from '@/domain/tags';

const MIN_SEARCHABLE_TAG_COUNT = 40;

/** Normalizing thousands of names on each keystroke is slow on Hermes. */
const normalizedNames = new WeakMap<Tag, string>();

function getNormalizedName(tag: Tag): string {
  const name = normalizedNames.get(tag) ?? normalizeTagName(tag.name);
  normalizedNames.set(tag, name);
  return name;
}

/** Returns a search field, which appears only for a long list, and the `tags` that match it. */
export function useTagSearch(tags: Tag[]) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = normalizeTagName(text);
  const matchingTags = query ? tags.filter((tag) => getNormalizedName(tag).includes(query)) : tags;

  const searchField = (tags.length >= MIN_SEARCHABLE_TAG_COUNT || text !== '') && (
    <>
      <TextField
        label={t('tags.search')}
        value={text}
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={setText}
      />
      {matchingTags.length === 0 && <AppText color="textSubtle">{t('tags.noMatch')}</AppText>}
    </>
  );
  return { searchField, matchingTags };
}
