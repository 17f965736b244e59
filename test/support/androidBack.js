import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

export const describeOnAndroid = Platform.OS === 'android' ? describe : describe.skip;

export function pressBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
