import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Handles the Android back button ahead of every handler that was added earlier. */
export function useBackButton(onBack: () => void, isEnabled = true): void {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
