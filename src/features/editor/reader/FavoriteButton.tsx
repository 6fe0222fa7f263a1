import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/artwork/Icon';
import { Touchable } from '@/components/controls/Touchable';
import { setEntryFavorite } from '@/db/entries';
import type { StoredEntry } from '@/domain/records';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useServices } from '@/services/ServicesContext';

/** Shows the stored value only, so a failed write leaves the star as it was. */
export function FavoriteButton({ entry: { id, isFavorite } }: { entry: StoredEntry }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const mutation = useDatabaseMutation(setEntryFavorite);

  function toggleFavorite() {
    haptics.play('selection');
    mutation.mutate({ id, isFavorite: !isFavorite });
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={t('editor.favorite')}
      aria-checked={isFavorite}
      onPress={toggleFavorite}
      className="h-11 w-11 items-center justify-center"
    >
      <Icon
        name={isFavorite ? 'star' : 'star-outline'}
        size={24}
        color={isFavorite ? 'accent' : 'text'}
      />
    </Touchable>
  );
}
