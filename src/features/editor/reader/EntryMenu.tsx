import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { Sheet, SheetBody } from '@/components/overlays/Sheet';
import { useDeleteRecord } from '@/features/deleted';
import { useOverlayState } from '@/hooks/useOverlayState';
import { useSingleFlight } from '@/hooks/useSingleFlight';

import { DeleteEntryDialog } from '../DeleteEntryDialog';

export function EntryMenu({ entryId }: { entryId: string }) {
  const { t } = useTranslation();
  const menu = useOverlayState();
  const deleteDialog = useOverlayState();
  const deleteRecord = useDeleteRecord();
  const deleteEntry = useSingleFlight(() => deleteRecord({ type: 'entry', id: entryId }));

  function requestDeletion() {
    menu.close();
    deleteDialog.open();
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('editor.menu')} onPress={menu.open} />
      <Sheet isOpen={menu.isOpen} onClose={menu.close}>
        <SheetBody title={t('editor.menu')}>
          <Button
            label={t('editor.deleteEntry')}
            icon="trash-outline"
            variant="danger"
            onPress={requestDeletion}
          />
          <Button label={t('common.cancel')} variant="plain" onPress={menu.close} />
        </SheetBody>
      </Sheet>
      <DeleteEntryDialog dialog={deleteDialog} onDelete={deleteEntry} />
    </>
  );
}
