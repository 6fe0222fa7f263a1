import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toast, Toaster } from 'sonner-native';

import { classifyStorageError } from '@/domain/storageFailure';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/theme/ThemeProvider';

import { avoidLastTap, useToastOffset } from './toastPosition';
import { IconBadge } from '../artwork/IconBadge';
import { Button } from '../controls/Button';
import { AppText } from '../text/AppText';
import { FooterFontScale } from '../text/FontScaleLimit';

const TOAST_DURATION_MILLISECONDS = 5_000;

const SAVE_ERROR_TOAST_ID = 'saveError';

interface ToastOptions {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

function Toast({ message, isError = false, action }: ToastOptions) {
  const { colors } = useTheme();
  useAnnouncement(message);

  function runAction() {
    dismissToasts();
    action?.onPress();
  }

  return (
    <View
      role="alert"
      className="mx-4 min-h-14 flex-row items-center gap-3 rounded-button border border-border bg-surface px-3 py-1.5"
      style={{ boxShadow: `0 8px 24px ${colors.skyShade}` }}
    >
      <IconBadge
        icon={isError ? 'alert-circle' : 'checkmark-circle'}
        tone={isError ? 'danger' : 'primary'}
        size={32}
      />
      <FooterFontScale>
        <AppText variant="label" className="flex-1">
          {message}
        </AppText>
        {action && (
          <Button label={action.label} variant="secondary" size="small" onPress={runAction} />
        )}
      </FooterFontScale>
    </View>
  );
}

const SAVE_ERROR_KEYS = {
  diskFull: 'common.diskFullError',
  corrupt: 'common.damagedError',
  other: 'common.saveError',
} as const;

export function getSaveErrorKey(error: unknown) {
  return SAVE_ERROR_KEYS[classifyStorageError(error)];
}

function SaveErrorToast({ error }: { error: unknown }) {
  const { t } = useTranslation();
  return <Toast isError message={t(getSaveErrorKey(error))} />;
}

export function showToast(options: ToastOptions): void {
  avoidLastTap();
  toast.custom(<Toast {...options} />);
}

export function showSaveErrorToast(error: unknown): void {
  avoidLastTap();
  toast.custom(<SaveErrorToast error={error} />, { id: SAVE_ERROR_TOAST_ID });
}

export function dismissSaveErrorToast(): void {
  toast.dismiss(SAVE_ERROR_TOAST_ID);
}

export function dismissToasts(): void {
  toast.dismiss();
}

export function ToastHost() {
  const offset = useToastOffset();
  // The full-window overlay of iOS would draw above the lock screen.
  return (
    <Toaster
      fullWindowOverlay={false}
      position="bottom-center"
      offset={offset}
      visibleToasts={1}
      duration={TOAST_DURATION_MILLISECONDS}
    />
  );
}
