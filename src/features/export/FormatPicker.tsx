import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components/artwork/Icon';
import { RadioIndicator } from '@/components/controls/RadioIndicator';
import { Touchable } from '@/components/controls/Touchable';
import { FeatureRow } from '@/components/layout/FeatureRow';
import { useServices } from '@/services/ServicesContext';

import { FILE_FORMATS, type FileFormat } from './createExportFile';

export const FORMAT_ICONS: Record<FileFormat, IconName> = {
  json: 'archive',
  pdf: 'book',
  csv: 'grid',
};

interface FormatPickerProps {
  format: FileFormat;
  onChange: (format: FileFormat) => void;
  /** Shown inside the card of `format`. */
  options: ReactNode;
}

export function FormatPicker({ format: selectedFormat, onChange, options }: FormatPickerProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();

  function selectFormat(format: FileFormat) {
    if (format === selectedFormat) return;
    haptics.play('selection');
    onChange(format);
  }

  return (
    <View role="radiogroup" className="gap-3">
      {FILE_FORMATS.map((format) => {
        const isSelected = format === selectedFormat;
        return (
          <View
            key={format}
            className={`rounded-card border bg-surface ${isSelected ? 'border-primary' : 'border-border'}`}
          >
            <Touchable
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectFormat(format)}
              className="flex-row items-center gap-2 p-4"
            >
              <View className="flex-1">
                <FeatureRow
                  icon={FORMAT_ICONS[format]}
                  title={t(`exporting.formats.${format}.title`)}
                  description={t(`exporting.formats.${format}.description`)}
                />
              </View>
              <RadioIndicator isSelected={isSelected} />
            </Touchable>
            {isSelected && options ? <View className="px-4 pb-4">{options}</View> : null}
          </View>
        );
      })}
    </View>
  );
}
