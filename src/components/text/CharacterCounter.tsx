import { useTranslation } from 'react-i18next';

import { countCharacters } from '@/domain/text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';

const VISIBLE_FROM_RATIO = 0.8;

/** Appears near `limit`. Inputs have no `maxLength`, because it would cut pasted text silently. */
export function CharacterCounter({ text, limit }: { text: string; limit: number }) {
  const { t } = useTranslation();
  const value = countCharacters(text);
  const isOverLimit = value > limit;
  useAnnouncement(isOverLimit ? t('common.tooLong') : null);
  if (value < limit * VISIBLE_FROM_RATIO) return null;

  return (
    <AppText variant="caption" align="end" color={isOverLimit ? 'danger' : 'textSubtle'}>
      {t(isOverLimit ? 'common.overLimit' : 'common.countOfLimit', { value, limit })}
    </AppText>
  );
}
