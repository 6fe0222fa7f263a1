import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useServices } from '@/services/ServicesContext';
import { useTheme } from '@/theme/ThemeProvider';
import { FIXED_CONTROL_FONT_SCALE } from '@/theme/typography';

import { Touchable } from './Touchable';
import { Icon, type IconName } from '../artwork/Icon';
import { AppText } from '../text/AppText';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  icon?: IconName;
  isIconOnly?: boolean;
}

interface SegmentedControlProps<Value> {
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors, colorScheme } = useTheme();
  const { haptics } = useServices();
  const hasLargeText = useHasLargeText();

  // A shadow is invisible on a dark track, so an outline marks the selection there.
  const selectedClasses =
    colorScheme === 'dark' ? 'border-primary bg-primarySoft' : 'border-transparent bg-surface';

  function selectSegment(segment: Segment<Value>) {
    haptics.play('selection');
    onChange(segment.value);
  }

  return (
    <View
      role="radiogroup"
      className={`flex-row rounded-field bg-surfaceMuted p-0.5 ${hasLargeText ? 'flex-wrap' : ''}`}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'primary' : 'textSubtle';
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.accessibilityLabel ?? segment.label}
            aria-checked={isSelected}
            onPress={() => selectSegment(segment)}
            className={`min-h-11 min-w-12 flex-row items-center justify-center gap-1 rounded-[14px] border px-0.5 ${
              segment.isIconOnly ? '' : 'shrink grow'
            } ${isSelected ? selectedClasses : 'border-transparent bg-transparent'}`}
            style={isSelected && { boxShadow: `0 1px 4px ${colors.shadow}` }}
          >
            {segment.icon && (
              <Icon name={segment.icon} size={segment.isIconOnly ? 20 : 13} color={color} />
            )}
            {!segment.isIconOnly && (
              <AppText
                variant="label"
                color={color}
                align="center"
                className="shrink"
                maxFontSizeMultiplier={FIXED_CONTROL_FONT_SCALE}
              >
                {segment.label}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}
