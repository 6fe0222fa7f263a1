import { useTranslation } from 'react-i18next';

import { countCharacters } from '@/domain/text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';

const VISIBLE_FROM_RATIO = 0.8;

/** Appears near `limit`. Inputs have no `maxLength`, because it would cut pasted text silently. */
export function CharacterCounter({ text, limit }: { text: string; limit: number }) {
  const { t } = useTranslation();
  const threshold = limit * VISIBLE_FROM_RATIO;
  // The UTF-16 length is an upper bound, so most keystrokes need no scan.
  const value = text.length < threshold ? text.length : countCharacters(text);
  const isOverLimit = value > limit;
  useAnnouncement(isOverLimit ? t('common.tooLong') : null);
  if (value < threshold) return null;

  return (
    <AppText variant="caption" align="end" color={isOverLimit ? 'danger' : 'textSubtle'}>
      {t(isOverLimit ? 'common.overLimit' : 'common.countOfLimit', { value, limit })}
    </AppText>
  );
}
