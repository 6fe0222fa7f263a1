import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/artwork/Icon';
import { AppTextInput } from '@/components/controls/AppTextInput';
import { IconButton } from '@/components/controls/IconButton';
import { useTheme } from '@/theme/ThemeProvider';

const MAX_QUERY_LENGTH = 200;
const DEBOUNCE_MILLISECONDS = 200;

interface SearchFieldProps {
  /** The text that the list was last given. */
  query: string;
  isBusy: boolean;
  /** Called when typing pauses. */
  onSearch: (text: string) => void;
}

/** Holds its own text, so a keystroke neither runs a query nor renders the list. */
export function SearchField({ query, isBusy, onSearch }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [text, setText] = useState(query);

  useEffect(() => {
    if (text === query) return undefined;
    const timeoutId = setTimeout(() => onSearch(text), DEBOUNCE_MILLISECONDS);
    return () => clearTimeout(timeoutId);
  }, [text, query, onSearch]);

  return (
    <View className="flex-1 flex-row items-center gap-2 rounded-field bg-surfaceMuted ps-4">
      <View className="w-5 items-center">
        {isBusy ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        ) : (
          <Icon name="search" />
        )}
      </View>
      <AppTextInput
        label={t('journal.search')}
        placeholder={t('journal.search')}
        value={text}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-12 min-w-0 flex-1"
        onChangeText={setText}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          label={t('journal.clearSearch')}
          color="textSubtle"
          onPress={() => setText('')}
        />
      )}
    </View>
  );
}
