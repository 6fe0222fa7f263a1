import { View } from 'react-native';

/** `fraction` is from 0 to 1. The bar fills from the start edge. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 flex-row overflow-hidden rounded-full bg-primarySoft"
    >
      <View className="rounded-full bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
}
