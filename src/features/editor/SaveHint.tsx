import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AlertText } from '@/components/text/AlertText';
import type { Entry } from '@/domain/records';

import { hasEntryChanges, validateEntry } from './entryRules';
import type { EntryStore } from './entryStore';

/** Says why Save is disabled, once the entry has a change. `BodyCounter` covers a long body. */
export function SaveHint({ store, savedEntry }: { store: EntryStore; savedEntry: Entry | null }) {
  const { t } = useTranslation();
  const error = useStore(store, (form) =>
    hasEntryChanges(form, savedEntry) ? validateEntry(form, savedEntry) : null,
  );
  if (error === null || error === 'bodyTooLong') return null;
  return (
    <AlertText
      variant="caption"
      color={error === 'blankBody' ? 'textMuted' : 'danger'}
      className="px-1"
    >
      {t(`editor.saveHints.${error}`)}
    </AlertText>
  );
}
