import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';
import { useStore } from 'zustand';

import { AppTextInput } from '@/components/controls/AppTextInput';
import { CharacterCounter } from '@/components/text/CharacterCounter';
import { TEXT_LIMITS } from '@/domain/records';
import { useIsLocked } from '@/hooks/JournalContext';

import type { EntryStore } from './entryStore';

export function TitleField({ store }: { store: EntryStore }) {
  const { t } = useTranslation();
  const title = useStore(store, (entry) => entry.title);
  return (
    <View>
      <AppTextInput
        multiline
        scrollEnabled={false}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        variant="title"
        label={t('editor.title')}
        placeholder={t('editor.title')}
        value={title}
        className="min-h-11 px-0 py-1"
        onChangeText={(text) => store.setState({ title: text.replaceAll('\n', ' ') })}
      />
      <CharacterCounter text={title} limit={TEXT_LIMITS.entryTitle} />
    </View>
  );
}

interface BodyFieldProps {
  store: EntryStore;
  /** The caret's initial index. Defaults to the end of the text. */
  caretIndex?: number;
  /** The placeholder of the body. */
  prompt?: string;
}

export function BodyField({ store, caretIndex, prompt }: BodyFieldProps) {
  const { t } = useTranslation();
  const isLocked = useIsLocked();
  const body = useStore(store, (entry) => entry.body);
  // The selection is controlled only until the first focus, after which the input owns it.
  const [selection, setSelection] = useState<TextInputProps['selection']>(() => {
    const index = Math.min(caretIndex ?? body.length, body.length);
    return { start: index, end: index };
  });
  return (
    <AppTextInput
      multiline
      autoFocus={!isLocked}
      scrollEnabled={false}
      variant="journal"
      label={t('editor.body')}
      placeholder={prompt ?? t('editor.bodyPlaceholder')}
      value={body}
      selection={selection}
      onFocus={() => setSelection(undefined)}
      className="min-h-40 grow px-0 pb-6 pt-0"
      onChangeText={(text) => store.setState({ body: text })}
    />
  );
}

/** Drawn in the toolbar, where it is visible at any scroll position of a long body. */
export function BodyCounter({ store }: { store: EntryStore }) {
  const body = useStore(store, (entry) => entry.body);
  return <CharacterCounter text={body} limit={TEXT_LIMITS.entryBody} />;
}
