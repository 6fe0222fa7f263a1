import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Touchable } from '@/components/controls/Touchable';
import { Sheet, SheetBody } from '@/components/overlays/Sheet';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import type { OverlayState } from '@/hooks/useOverlayState';
import { moveItem } from '@/lib/moveItem';

interface PhotoOrderSheetProps {
  /** Opened with the id of the photo to select. */
  sheet: OverlayState<string>;
  photoIds: string[];
  onChange: (photoIds: string[]) => void;
}

function PhotoChoices({ sheet, photoIds }: Omit<PhotoOrderSheetProps, 'onChange'>) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" className="flex-row flex-wrap">
      {photoIds.map((photoId, index) => (
        <Touchable
          key={photoId}
          role="radio"
          aria-label={t('photos.position', { position: index + 1, total: photoIds.length })}
          aria-checked={photoId === sheet.value}
          onPress={() => sheet.open(photoId)}
          className={`h-14 w-[19.99%] rounded-field border-2 p-0.5 ${
            photoId === sheet.value ? 'border-primary' : 'border-transparent'
          }`}
        >
          <PhotoImage photoId={photoId} className="flex-1 rounded-xl" />
        </Touchable>
      ))}
    </View>
  );
}

function SheetContent({
  sheet,
  photoIds,
  onChange,
  photoId,
}: PhotoOrderSheetProps & { photoId: string }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactHeight();
  const index = photoIds.indexOf(photoId);
  const total = photoIds.length;
  // The last photo stays on screen, without a position, while the sheet closes after its removal.
  const position = index < 0 ? null : t('photos.position', { position: index + 1, total });
  useAnnouncement(position);

  function removePhoto() {
    const neighborId = photoIds[index + 1] ?? photoIds[index - 1];
    if (neighborId === undefined) sheet.close();
    else sheet.open(neighborId);
    onChange(photoIds.filter((id) => id !== photoId));
  }

  const footer = (
    <View className="flex-row gap-3">
      <Button
        label={t('photos.remove')}
        variant="danger"
        className="flex-1"
        onPress={removePhoto}
      />
      <Button label={t('common.done')} className="flex-1" onPress={sheet.close} />
    </View>
  );

  return (
    <SheetBody title={position ?? t('photos.title')} footer={footer}>
      <PhotoImage
        photoId={photoId}
        variant="full"
        resizeMode="contain"
        className={`rounded-card ${isCompact ? 'h-36' : 'aspect-[4/3]'}`}
      />
      {total > 1 && (
        <>
          <PhotoChoices sheet={sheet} photoIds={photoIds} />
          <View className="flex-row gap-3">
            <Button
              label={t('photos.moveEarlier')}
              icon="arrow-back"
              variant="secondary"
              size="small"
              className="flex-1"
              disabled={index === 0}
              onPress={() => onChange(moveItem(photoIds, photoId, index - 1))}
            />
            <Button
              label={t('photos.moveLater')}
              icon="arrow-forward"
              variant="secondary"
              size="small"
              className="flex-1"
              disabled={index === total - 1}
              onPress={() => onChange(moveItem(photoIds, photoId, index + 1))}
            />
          </View>
        </>
      )}
    </SheetBody>
  );
}

/** Reorders and removes photos with buttons, which also serve a screen reader. */
export function PhotoOrderSheet(props: PhotoOrderSheetProps) {
  const { isOpen, close, value: photoId } = props.sheet;
  return (
    <Sheet isOpen={isOpen} onClose={close}>
      {photoId !== undefined && <SheetContent {...props} photoId={photoId} />}
    </Sheet>
  );
}
