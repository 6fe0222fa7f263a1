import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';

import { Overlay } from './Overlay';
import type { IconName } from '../artwork/Icon';
import { IconBadge } from '../artwork/IconBadge';
import { Button } from '../controls/Button';
import { AppText } from '../text/AppText';
import { FooterFontScale } from '../text/FontScaleLimit';

interface DialogProps {
  isOpen: boolean;
  onClose: () => void;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The caller closes the dialog. */
  onConfirm: () => void;
  children?: ReactNode;
}

export function Dialog(props: DialogProps) {
  const { t } = useTranslation();
  const { isOpen, onClose, icon, title, message, isDestructive = false, children } = props;
  const hasBadge = !useHasLargeText();
  const tone = isDestructive ? 'danger' : 'primary';
  return (
    <Overlay placement="center" isOpen={isOpen} onClose={onClose}>
      <View
        role="alertdialog"
        className="m-6 w-11/12 max-w-sm shrink self-center rounded-sheet border border-border bg-surface"
      >
        <FooterFontScale>
          <ScrollView
            className="shrink grow-0"
            contentContainerClassName="gap-2 px-6 pt-6"
            alwaysBounceVertical={false}
          >
            {hasBadge && (
              <View className="items-center">
                <IconBadge icon={icon} tone={tone} size={52} />
              </View>
            )}
            <AppText role="heading" variant="title" align="center">
              {title}
            </AppText>
            <AppText color="textMuted" align="center" className="pb-2">
              {message}
            </AppText>
            {children}
          </ScrollView>
          <View className="gap-2 px-6 pb-6 pt-2">
            <Button label={props.confirmLabel} variant={tone} onPress={props.onConfirm} />
            <Button
              label={props.cancelLabel ?? t('common.cancel')}
              variant="plain"
              onPress={onClose}
            />
          </View>
        </FooterFontScale>
      </View>
    </Overlay>
  );
}
