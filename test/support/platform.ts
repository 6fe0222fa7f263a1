import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { flushPendingWork } from './app';

export const testOnAndroid = Platform.OS === 'android' ? test : () => undefined;

export async function pressBackButton(): Promise<void> {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushPendingWork();
}
