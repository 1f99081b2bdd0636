import { createContext, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';

import { useRequiredContext } from '../lib/useRequiredContext';
import { colors, radii, spacing } from '../theme/tokens';

import { FadeIn } from './FadeIn';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 3000;
/** Clears the tab bar or a screen's footer. */
const BOTTOM_OFFSET = 104;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that briefly confirms a successful action. Failures use `ErrorNotice`. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  // A store renders synchronously, so a toast never waits behind the next navigation.
  const [messageStore] = useState(() => createStore<string | undefined>(() => undefined));
  const message = useStore(messageStore);

  useEffect(() => {
    if (message === undefined) return undefined;
    AccessibilityInfo.announceForAccessibility(message);
    const timeout = setTimeout(() => messageStore.setState(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [message, messageStore]);

  return (
    <ToastContext value={messageStore.setState}>
      {children}
      {message !== undefined && (
        <FadeIn role="status" style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
          <Icon name="checkmark-circle" color={colors.background} />
          <Text variant="label" color={colors.background}>
            {message}
          </Text>
        </FadeIn>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.inverse,
    pointerEvents: 'none',
  },
});
