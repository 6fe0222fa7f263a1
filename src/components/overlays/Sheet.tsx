import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay, type OverlayProps } from './Overlay';
import { useToastClearance } from './toastPosition';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../text/AppText';
import { FooterFontScale } from '../text/FontScaleLimit';

const DISMISS_DISTANCE = 80;

function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, 16);
}

function SheetFrame({ onClose, children }: Omit<OverlayProps, 'isOpen'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) onClose();
      dragDistance.set(withTiming(0));
    });

  return (
    <Animated.View style={[{ flexShrink: 1, marginTop: insets.top + 12 }, dragStyle]}>
      <View
        role="dialog"
        className="w-full max-w-xl shrink self-center rounded-t-sheet border-t border-border bg-background"
        style={{ paddingBottom }}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} className="items-center">
            <Touchable
              aria-label={t('common.close')}
              hitSlop={8}
              onPress={onClose}
              className="h-7 w-24 items-center justify-center"
            >
              <View className="h-[5px] w-10 rounded-full bg-border" />
            </Touchable>
          </View>
        </GestureDetector>
        {children}
      </View>
    </Animated.View>
  );
}

/** A bottom sheet. Its content is a `SheetBody`. */
export function Sheet({ isOpen, onClose, children }: OverlayProps) {
  return (
    <Overlay placement="bottom" isOpen={isOpen} onClose={onClose}>
      <SheetFrame onClose={onClose}>{children}</SheetFrame>
    </Overlay>
  );
}

interface SheetBodyProps {
  title?: string;
  /** Stays visible above the keyboard while `children` scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

export function SheetBody({ title, footer, children }: SheetBodyProps) {
  const handleFooterLayout = useToastClearance(useBottomPadding());
  return (
    <>
      <ScrollView
        className="shrink grow-0"
        contentContainerClassName="gap-3 px-5 pb-2"
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
      >
        {title ? (
          <AppText role="heading" variant="title">
            {title}
          </AppText>
        ) : null}
        {children}
      </ScrollView>
      {footer ? (
        <View className="gap-3 px-5 pt-2" onLayout={handleFooterLayout}>
          <FooterFontScale>{footer}</FooterFontScale>
        </View>
      ) : null}
    </>
  );
}
