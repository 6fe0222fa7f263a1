import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';

import { Mark } from '@/components/artwork/Mark';
import { Sky } from '@/components/artwork/Sky';
import { useTheme } from '@/theme/ThemeProvider';

import { useIsDisguised } from './DisguiseContext';

/**
 * Stays mounted and is not animated, so it is drawn before the system takes its snapshot. Its
 * background is opaque: the blur applies to its own sky and never samples the journal.
 */
export function AppSwitcherCover({ isVisible }: { isVisible: boolean }) {
  const { colors } = useTheme();
  const isDisguised = useIsDisguised();
  return (
    <View
      testID="app-switcher-cover"
      aria-hidden={!isVisible}
      className="absolute inset-0 items-center justify-center"
      style={{
        opacity: isVisible ? 1 : 0,
        pointerEvents: 'none',
        backgroundColor: isDisguised ? colors.disguise : colors.skyTop,
      }}
    >
      {!isDisguised && (
        <>
          <Sky duneHeight={220} hasStars />
          <BlurView intensity={60} tint="dark" style={StyleSheet.absoluteFill} />
          <View>
            <Mark size={96} isOnSky />
          </View>
        </>
      )}
    </View>
  );
}
