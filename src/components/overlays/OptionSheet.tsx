import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { OverlayState } from '@/hooks/useOverlayState';
import { useServices } from '@/services/ServicesContext';

import { Sheet, SheetBody } from './Sheet';
import { RadioIndicator } from '../controls/RadioIndicator';
import { Touchable } from '../controls/Touchable';
import { Card } from '../layout/Card';
import { DividedList } from '../layout/DividedList';
import { AppText } from '../text/AppText';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> {
  sheet: OverlayState;
  title: string;
  description?: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Shown above the options. */
  children?: ReactNode;
}

/** A single-choice list that closes when an option is chosen. */
export function OptionSheet<Value extends string | number>(props: OptionSheetProps<Value>) {
  const { sheet, title, description, options, value, onChange, children } = props;
  const { haptics } = useServices();

  function selectOption(option: Option<Value>) {
    haptics.play('selection');
    sheet.close();
    onChange(option.value);
  }

  return (
    <Sheet isOpen={sheet.isOpen} onClose={sheet.close}>
      <SheetBody title={title}>
        {description ? <AppText color="textMuted">{description}</AppText> : null}
        {children}
        <Card className="px-4">
          <DividedList>
            {options.map((option) => {
              const isSelected = option.value === value;
              return (
                <Touchable
                  key={option.value}
                  role="radio"
                  aria-checked={isSelected}
                  onPress={() => selectOption(option)}
                  className="min-h-14 flex-row items-center gap-3 py-2"
                >
                  <View className="flex-1">
                    <AppText font="sansMedium">{option.label}</AppText>
                    {option.description ? (
                      <AppText variant="caption" color="textSubtle">
                        {option.description}
                      </AppText>
                    ) : null}
                  </View>
                  <RadioIndicator isSelected={isSelected} />
                </Touchable>
              );
            })}
          </DividedList>
        </Card>
      </SheetBody>
    </Sheet>
  );
}
