import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import type { AnchoredScrollProps } from '../lib/useScrollAnchor';
import { colors, spacing } from '../theme/tokens';

import { PullToRefresh } from './PullToRefresh';
import { ScreenFrame, useBottomPadding } from './ScreenFrame';
import { Stack } from './Stack';

/** A narrower pane has a full-width footer, because half of it is too narrow for three buttons. */
const MIN_WIDTH_FOR_HALF_FOOTER = 900;

interface ScrollPaneProps {
  children: ReactNode;
  /** Actions pinned within thumb reach, above the keyboard when it is open. */
  footer?: ReactNode;
  /** Enables pull to refresh. */
  refetch?: () => Promise<unknown>;
  isCentred?: boolean;
  /** From `useScrollAnchor`. */
  scrollProps?: AnchoredScrollProps;
}

/** Padded, keyboard-aware scrolling content: a whole screen, or one pane of a split screen. */
export function ScrollPane(props: ScrollPaneProps): ReactNode {
  const { children, footer, refetch, isCentred, scrollProps } = props;
  const bottomPadding = useBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isFooterWide, setIsFooterWide] = useState(false);
  return (
    <>
      <KeyboardAwareScrollView
        {...scrollProps}
        bottomOffset={footerHeight + spacing.xxxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refetch && <PullToRefresh refetch={refetch} />}
        contentContainerStyle={[
          styles.content,
          isCentred && styles.centred,
          { paddingBottom: footer ? spacing.md : bottomPadding },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomPadding - spacing.md }}
          style={[styles.footer, { paddingBottom: bottomPadding }]}
          onLayout={({ nativeEvent }) =>
            setIsFooterWide(nativeEvent.layout.width >= MIN_WIDTH_FOR_HALF_FOOTER)
          }
        >
          <Stack
            style={isFooterWide && styles.wideFooterContent}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </Stack>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

export function ScrollScreen({
  maxWidth,
  ...paneProps
}: ScrollPaneProps & { maxWidth?: number }): ReactNode {
  return (
    <ScreenFrame maxWidth={maxWidth}>
      <ScrollPane {...paneProps} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xl, paddingHorizontal: spacing.xl },
  centred: { justifyContent: 'center' },
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.background,
  },
  // Aligns with the end column of `Columns`.
  wideFooterContent: { width: '50%', paddingLeft: spacing.xxl / 2, alignSelf: 'flex-end' },
});
