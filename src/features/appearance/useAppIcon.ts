import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/overlays/toast';
import { saveAppearance } from '@/db/purchases';
import { getSettings } from '@/db/settings';
import type { IconId } from '@/domain/settings';
import { useIsPremium } from '@/features/premium';
import { useIsLocked, useJournal } from '@/hooks/JournalContext';
import { useAppStatus } from '@/hooks/useAppStatus';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useSettings } from '@/hooks/useSettings';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useServices } from '@/services/ServicesContext';

/**
 * Sets the stored icon after a refund, an unlock or a return to the foreground, which also retries
 * a failure. It waits for the unlock, so a disguise is never removed in front of someone else.
 */
export function useAppIconSync(): void {
  const { appIcons, reportError } = useServices();
  const { database } = useJournal();
  const isPremium = useIsPremium();
  const isLocked = useIsLocked();
  const isActive = useAppStatus() === 'active';

  useEffect(() => {
    if (isLocked || !isActive || !appIcons.isSupported()) return;
    // From the database, because the settings query can refresh later than `isPremium`.
    database
      .read(getSettings)
      .then(({ iconId }) => appIcons.setIcon(iconId))
      .catch((error: unknown) => reportError(error, 'syncAppIcon'));
  }, [appIcons, database, isActive, isLocked, isPremium, reportError]);
}

/** Commits the setting first, because Android can close the app when its icon changes. */
export function useChangeAppIcon(): (iconId: IconId) => void {
  const { t } = useTranslation();
  const { appIcons, reportError } = useServices();
  const { iconId: previousIconId } = useSettings();
  const { mutateAsync: saveChanges } = useDatabaseMutation(saveAppearance);

  return useSingleFlight(async (iconId: IconId) => {
    await saveChanges({ iconId });
    try {
      await appIcons.setIcon(iconId);
    } catch (error) {
      reportError(error, 'setAppIcon');
      showToast({ message: t('appearance.iconError'), isError: true });
      // The screen must not claim a disguise that the Home Screen does not show.
      await saveChanges({ iconId: previousIconId });
    }
  });
}
