import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ScreenScroll } from '@/components/layout/Screen';
import { EmptyState } from '@/components/status/EmptyState';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function EmptyJournal({ onWrite }: { onWrite: () => void }) {
  const { t } = useTranslation();
  return (
    <ScreenScroll>
      <EmptyState
        illustration="book"
        title={t('journal.emptyTitle')}
        message={t('journal.emptyMessage')}
      >
        <Button label={t('journal.writeFirstEntry')} icon="create-outline" onPress={onWrite} />
      </EmptyState>
    </ScreenScroll>
  );
}

interface NoMatchProps {
  /** Chooses the message that says how to add a favourite. */
  isFavoritesOnly: boolean;
  onClearFilter: () => void;
}

export function NoMatch({ isFavoritesOnly, onClearFilter }: NoMatchProps) {
  const { t } = useTranslation();
  const title = t(isFavoritesOnly ? 'journal.noFavoritesTitle' : 'journal.noMatchTitle');
  useAnnouncement(title);
  return (
    <ScreenScroll>
      {/* The wrapper keeps the message at the top, above the keyboard. */}
      <View className="pt-4">
        <EmptyState
          illustration="search"
          title={title}
          message={t(isFavoritesOnly ? 'journal.noFavoritesMessage' : 'journal.noMatchMessage')}
        >
          <Button label={t('journal.showAll')} variant="secondary" onPress={onClearFilter} />
        </EmptyState>
      </View>
    </ScreenScroll>
  );
}
