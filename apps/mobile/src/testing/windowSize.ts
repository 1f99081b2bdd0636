import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

export function setWindowSize(width, height) {
  act(() => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }));
}
