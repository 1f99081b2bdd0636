import type { ModalProps } from 'react-native';

/** Without these, an iOS modal forces portrait and an Android modal stops at the system bars. */
export const FULL_WINDOW_MODAL_PROPS = {
  supportedOrientations: ['portrait', 'portrait-upside-down', 'landscape'],
  statusBarTranslucent: true,
  navigationBarTranslucent: true,
} satisfies ModalProps;
