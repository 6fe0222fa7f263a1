import { Portal } from '@gorhom/portal';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Pressable } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';

import { useResumeHold } from '@/hooks/useResumeHold';
import { DURATION_MILLISECONDS } from '@/theme/motion';
import { useTheme } from '@/theme/ThemeProvider';

import { useRegisterOverlay } from './OverlayHost';

export interface OverlayProps {
  isOpen: boolean;
  /** Called for the backdrop, the back button and a swipe. */
  onClose: () => void;
  children: ReactNode;
}

/** The base of Sheet and Dialog. `children` are mounted anew each time it opens. */
export function Overlay({
  isOpen,
  onClose,
  placement,
  children,
}: OverlayProps & { placement: 'bottom' | 'center' }) {
  const { colors } = useTheme();
  const registerOverlay = useRegisterOverlay();
  const hasSlideAnimation = !useReducedMotion() && placement === 'bottom';
  const [phase, setPhase] = useState<'hidden' | 'entering' | 'shown'>('hidden');
  if (isOpen && phase === 'hidden') setPhase('entering');
  useResumeHold(isOpen);

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    const unregisterOverlay = registerOverlay();
    return () => {
      unregisterOverlay();
      Keyboard.dismiss();
    };
  }, [isOpen, registerOverlay]);

  if (phase === 'hidden') return null;
  return (
    <Portal>
      <Modal
        isVisible={isOpen}
        coverScreen={false}
        useNativeDriver
        useNativeDriverForBackdrop
        animationIn={hasSlideAnimation ? 'slideInUp' : 'fadeIn'}
        animationOut={hasSlideAnimation ? 'slideOutDown' : 'fadeOut'}
        animationInTiming={DURATION_MILLISECONDS.long}
        animationOutTiming={DURATION_MILLISECONDS.medium}
        backdropTransitionOutTiming={DURATION_MILLISECONDS.medium}
        backdropOpacity={0.5}
        customBackdrop={
          <Pressable
            aria-hidden
            // The second tap of a double tap on the opener lands here.
            disabled={phase === 'entering'}
            onPress={onClose}
            style={{ flex: 1, backgroundColor: colors.scrim }}
          />
        }
        onBackButtonPress={onClose}
        onModalShow={() => setPhase('shown')}
        onModalHide={() => setPhase('hidden')}
        style={{ margin: 0 }}
      >
        <KeyboardAvoidingView
          behavior="padding"
          aria-hidden={!isOpen}
          onAccessibilityEscape={onClose}
          pointerEvents={isOpen ? 'box-none' : 'none'}
          style={{ flex: 1, justifyContent: placement === 'bottom' ? 'flex-end' : 'center' }}
        >
          {children}
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}
