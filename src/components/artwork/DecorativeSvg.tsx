import { View } from 'react-native';
import Svg, { type SvgProps } from 'react-native-svg';

/** A drawing that screen readers skip. Only `View` converts `aria-hidden` to the native props. */
export function DecorativeSvg(svgProps: SvgProps) {
  return (
    <View aria-hidden>
      <Svg {...svgProps} />
    </View>
  );
}
