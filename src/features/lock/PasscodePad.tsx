import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { createStore } from 'zustand';

import { AppText } from '@/components/text/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/services/ServicesContext';
import { PASSCODE_LENGTH } from '@/session/passcodeHash';

import { useIsDisguised } from './DisguiseContext';
import { Keypad, type IconKey } from './Keypad';
import { PasscodeDots } from './PasscodeDots';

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

/** A complete passcode is being submitted, and cannot be edited. */
function isComplete(passcode: string): boolean {
  return passcode.length === PASSCODE_LENGTH;
}

export function PasscodePad(props: PasscodePadProps) {
  const { prompt, errorMessage, disabled = false, extraKey, onSubmit } = props;
  const { t } = useTranslation();
  const { appState, haptics } = useServices();
  const accentColor = useIsDisguised() ? 'onSky' : 'moon';
  // Only the dots subscribe, so a digit renders no key again.
  const [passcodeStore] = useState(() => createStore(() => ''));
  const shakeOffset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: shakeOffset.get() }] }));
  // A disabled pad shows a countdown, which would be spoken every second.
  useAnnouncement(disabled ? t('lock.keypadDisabled') : (errorMessage ?? prompt));

  // Digits from before the user left would become the start of the next attempt.
  useEffect(
    () =>
      appState.subscribe((status) => {
        if (status !== 'active' && !isComplete(passcodeStore.getState()))
          passcodeStore.setState('');
      }),
    [appState, passcodeStore],
  );

  async function appendDigit(digit: number) {
    const passcode = passcodeStore.getState();
    if (isComplete(passcode)) return;
    const nextPasscode = `${passcode}${digit}`;
    passcodeStore.setState(nextPasscode);
    if (!isComplete(nextPasscode)) return haptics.play('selection');

    const isAccepted = await onSubmit(nextPasscode);
    passcodeStore.setState('');
    haptics.play(isAccepted ? 'success' : 'warning');
    if (isAccepted) return;
    const steps = SHAKE_OFFSETS.map((offset) =>
      withTiming(offset, { duration: SHAKE_STEP_MILLISECONDS }),
    );
    shakeOffset.set(withSequence(...steps));
  }

  function removeDigit() {
    const passcode = passcodeStore.getState();
    if (!isComplete(passcode)) passcodeStore.setState(passcode.slice(0, -1));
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
        <PasscodeDots passcodeStore={passcodeStore} color={accentColor} />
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
