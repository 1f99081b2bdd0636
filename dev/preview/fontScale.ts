import { Dimensions } from 'react-native';

/** A browser always reports a `fontScale` of 1. This changes the app's layouts, not its text. */
export function overrideFontScale(fontScale: number): void {
  function updateWindow(): void {
    Dimensions.get('window').fontScale = fontScale;
  }
  updateWindow();
  Dimensions.addEventListener('change', updateWindow);
}
