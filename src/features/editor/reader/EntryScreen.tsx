import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/controls/IconButton';
import { QueryContent } from '@/components/status/QueryContent';
import { findEntry } from '@/db/entries';
import type { ScreenProps } from '@/hooks/navigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { EntryArticle } from './EntryArticle';
import { EntryFooter } from './EntryFooter';
import { EntryMenu } from './EntryMenu';
import { FavoriteButton } from './FavoriteButton';
import { useDraftResume } from './useDraftResume';

/** A saved entry at rest. The editor opens above it and returns to it. */
export function EntryScreen({ route, navigation }: ScreenProps<'Entry'>) {
  const { entryId, filter } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  // A cached null would close the screen of an entry that has since been restored.
  const query = useDatabaseQuery(['entry', entryId], (sql) => findEntry(sql, entryId), {
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
  const isDeleted = query.data === null;
  useDraftResume(entryId);

  useEffect(() => {
    if (isDeleted && isFocused) navigation.goBack();
  }, [isDeleted, isFocused, navigation]);

  const openEditor = (caretIndex?: number) =>
    navigation.navigate('EntryEditor', { entryId, caretIndex });

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="min-h-[60px] flex-row items-center px-2">
        <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
        <View className="flex-1" />
        {query.data && (
          <>
            <FavoriteButton entry={query.data} />
            <EntryMenu entryId={entryId} />
          </>
        )}
      </View>
      <QueryContent query={query}>
        {(entry) =>
          entry && (
            <>
              <EntryArticle key={entry.id} entry={entry} onPressText={openEditor} />
              <EntryFooter
                entry={entry}
                filter={filter}
                onOpen={(adjacentId) => navigation.setParams({ entryId: adjacentId })}
                onEdit={openEditor}
              />
            </>
          )
        }
      </QueryContent>
    </View>
  );
}
