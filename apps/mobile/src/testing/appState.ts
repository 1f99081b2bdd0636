import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

export function changeAppState(state) {
  return act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)),
  );
}
