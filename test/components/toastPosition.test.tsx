import { act, renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { acceptTap } from '@/components/controls/taps';
import {
  avoidLastTap,
  useToastClearance,
  useToastOffset,
} from '@/components/overlays/toastPosition';

function renderFooter(height) {
  const footer = renderHook(() => useToastClearance());
  act(() => footer.result.current({ nativeEvent: { layout: { height } } }));
  return footer;
}

function tapAboveBottom(distance) {
  const pageY = Dimensions.get('window').height - distance;
  acceptTap({ controlId: 'button', timestamp: 0, pageX: 0, pageY });
  act(avoidLastTap);
}

function getToastOffset() {
  return renderHook(useToastOffset).result.current;
}

beforeEach(() => tapAboveBottom(600));

test('a toast is above the footer in front', () => {
  renderFooter(80);
  renderFooter(140);

  expect(getToastOffset()).toBe(148);
});

test('a toast returns to the tab bar when a sheet closes', () => {
  renderFooter(80);

  renderFooter(140).unmount();

  expect(getToastOffset()).toBe(88);
});

test('a toast moves above the control that it would cover', () => {
  renderFooter(80);

  tapAboveBottom(120);

  expect(getToastOffset()).toBe(160);
});
