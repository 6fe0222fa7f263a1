import type { IconName } from '@/components/artwork/Icon';
import { SettingsRow } from '@/components/layout/SettingsRow';
import { OptionSheet, type Option } from '@/components/overlays/OptionSheet';
import { useOverlayState } from '@/hooks/useOverlayState';

interface OptionRowProps<Value> {
  icon: IconName;
  label: string;
  /** Shown in the sheet, above the options. */
  description?: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the chosen option and opens the list of options. */
export function OptionRow<Value extends string | number>(props: OptionRowProps<Value>) {
  const { icon, label, ...sheetProps } = props;
  const sheet = useOverlayState();
  const selectedOption = props.options.find((option) => option.value === props.value);
  return (
    <>
      <SettingsRow icon={icon} label={label} value={selectedOption?.label} onPress={sheet.open} />
      <OptionSheet sheet={sheet} title={label} {...sheetProps} />
    </>
  );
}
