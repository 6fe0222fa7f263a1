import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@/components/text/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { useServices } from '@/services/ServicesContext';
import { PASSCODE_LENGTH } from '@/session/passcodeHash';
import { useTheme } from '@/theme/ThemeProvider';

import { useIsDisguised } from './DisguiseContext';
import { Keypad, type IconKey } from './Keypad';

const SHAKE_OFFSETS = [-12, 10, -7, 4, 0];
const SHAKE_STEP_MILLISECONDS = 60;

interface PasscodePadProps {
  prompt: string;
  /** Replaces `prompt`. */
  errorMessage: string | null;
  disabled?: boolean;
  extraKey?: IconKey;
  /** Receives ASCII digits in both languages, and resolves to false to reject them. */
  onSubmit: (passcode: string) => Promise<boolean>;
}

export function PasscodePad(props: PasscodePadProps) {
  const { prompt, errorMessage, disabled = false, extraKey, onSubmit } = props;
  const { t } = useTranslation();
  const { appState, haptics } = useServices();
  const { colors } = useTheme();
  const accentColor = useIsDisguised() ? 'onSky' : 'moon';
  const isCompact = useIsCompactHeight();
  const [passcode, setPasscode] = useState('');
  const shakeOffset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: shakeOffset.get() }] }));
  const isSubmitting = passcode.length === PASSCODE_LENGTH;
  // A disabled pad shows a countdown, which would be spoken every second.
  useAnnouncement(disabled ? t('lock.keypadDisabled') : (errorMessage ?? prompt));

  // Digits from before the user left would become the start of the next attempt.
  useEffect(() => {
    if (isSubmitting) return;
    return appState.subscribe((status) => {
      if (status !== 'active') setPasscode('');
    });
  }, [appState, isSubmitting]);

  async function appendDigit(digit: number) {
    if (isSubmitting) return;
    const nextPasscode = `${passcode}${digit}`;
    setPasscode(nextPasscode);
    if (nextPasscode.length < PASSCODE_LENGTH) return haptics.play('selection');

    const isAccepted = await onSubmit(nextPasscode);
    setPasscode('');
    haptics.play(isAccepted ? 'success' : 'warning');
    if (isAccepted) return;
    const steps = SHAKE_OFFSETS.map((offset) =>
      withTiming(offset, { duration: SHAKE_STEP_MILLISECONDS }),
    );
    shakeOffset.set(withSequence(...steps));
  }

  function removeDigit() {
    if (!isSubmitting) setPasscode(passcode.slice(0, -1));
  }

  return (
    <View className="items-center gap-3">
      <AppText
        align="center"
        font={errorMessage ? 'sansSemibold' : 'sans'}
        color={errorMessage ? accentColor : 'onSkyMuted'}
      >
        {errorMessage ?? prompt}
      </AppText>
      <Animated.View style={shakeStyle}>
        <View
          accessible
          role="status"
          aria-label={t('lock.progress', { value: passcode.length, limit: PASSCODE_LENGTH })}
          className={`flex-row gap-4 ${isCompact ? 'pb-1' : 'pb-6 pt-2'}`}
          style={{ direction: 'ltr' }}
        >
          {Array.from({ length: PASSCODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className="h-[13px] w-[13px] rounded-full border"
              style={{
                borderColor: colors[accentColor],
                backgroundColor: index < passcode.length ? colors[accentColor] : 'transparent',
              }}
            />
          ))}
        </View>
      </Animated.View>
      <Keypad
        disabled={disabled}
        extraKey={extraKey}
        onDigit={(digit) => void appendDigit(digit)}
        onBackspace={removeDigit}
      />
    </View>
  );
}
