import { View } from 'react-native';

import { PaperLabel } from './Paper';
import type { Bar } from '../buildBars';

export function BarList({ bars }: { bars: Bar[] }) {
  return bars.map(({ label, count, share, fraction }) => (
    <View key={label} accessible className="flex-row items-center gap-2 py-0.5">
      <PaperLabel className="w-[30%]">{label}</PaperLabel>
      <View className="flex-1 flex-row">
        <View className="h-2.5 bg-primary" style={{ width: `${100 * fraction}%` }} />
      </View>
      <PaperLabel align="end" className="min-w-10">
        {count}
      </PaperLabel>
      <PaperLabel align="end" color="textSubtle" className="min-w-10">
        {share}
      </PaperLabel>
    </View>
  ));
}
