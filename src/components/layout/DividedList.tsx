import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

/** Stacks `children` with a line between each pair. */
export function DividedList({ children }: { children: ReactNode }) {
  return Children.toArray(children).flatMap((child, index) =>
    index === 0 ? [child] : [<View key={index} className="h-px bg-border" />, child],
  );
}
