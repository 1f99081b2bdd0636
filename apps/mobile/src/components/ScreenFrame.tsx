import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '../theme/tokens';

import { FadeIn } from './FadeIn';
import { OfflineBanner } from './OfflineBanner';

/** The height that the floating tab bar covers, above the bottom safe-area inset. */
export const TabBarOverlapContext = createContext(0);

/** The padding that keeps the end of a screen's content clear of the tab bar and the home bar. */
export function useBottomPadding(): number {
  return useSafeAreaInsets().bottom + useContext(TabBarOverlapContext) + spacing.xl;
}

interface ScreenFrameProps {
  children: ReactNode;
  maxWidth?: number;
}

/** The root of every screen: background, top and side insets, and the offline banner. */
export function ScreenFrame({
  children,
  maxWidth = sizes.contentWidth,
}: ScreenFrameProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <FadeIn style={[styles.content, { maxWidth }]}>
        <OfflineBanner />
        {children}
      </FadeIn>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  content: { flex: 1, width: '100%' },
});
