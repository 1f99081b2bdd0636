import { act } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';

export function changeAppState(state) {
  return act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)),
  );
}

export function setWindowSize(width, height) {
  act(() => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }));
}
