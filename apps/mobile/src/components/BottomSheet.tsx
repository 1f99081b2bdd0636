import { type ReactNode, type RefObject, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  type LayoutChangeEvent,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import RawBottomSheet from 'react-native-raw-bottom-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, durationsMs, radii, spacing } from '../theme/tokens';

import { IconButton } from './IconButton';
import { SheetContent } from './SheetContent';
import { Stack } from './Stack';
import { TitleHeader } from './TitleHeader';
import { FULL_WINDOW_MODAL_PROPS } from './modalProps';

/** Below this free height, divided by the font scale, the header and footer scroll too. */
const MIN_HEIGHT_FOR_PINNED_BARS = 450;
/** The library's drag handle with its margins. */
const HANDLE_HEIGHT = 25;
const UNMEASURED_SIZE = { width: 0, height: 0 };

export interface BottomSheetHandle {
  open: () => void;
  close: () => void;
}

interface BottomSheetProps {
  ref: RefObject<BottomSheetHandle | null>;
  title: string;
  overline?: string;
  children: ReactNode;
  footer?: ReactNode;
  /** At normal text size. The sheet shrinks to fit its content, the window and the keyboard. */
  maxHeight?: number;
  /** Called once the sheet has closed. Navigate here, not before. */
  onClose?: () => void;
}

export function BottomSheet({
  ref,
  title,
  overline,
  children,
  footer,
  maxHeight = 760,
  onClose,
}: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const { height, fontScale } = useWindowDimensions();
  const areBarsPinned = (height - keyboardHeight) / fontScale >= MIN_HEIGHT_FOR_PINNED_BARS;
  const durationMs = useReducedMotion() ? 0 : durationsMs.fade;

  const [headerHeight, setHeaderHeight] = useState(0);
  const [contentSize, setContentSize] = useState(UNMEASURED_SIZE);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = keyboardHeight === 0 ? insets.bottom : 0;
  const fittedHeight = Math.ceil(
    HANDLE_HEIGHT + headerHeight + contentSize.height + (footer ? footerHeight : 0) + bottomInset,
  );

  /** At one width an open sheet only grows. Shrinking would move a search field while typing. */
  function handleContentLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setContentSize((size) =>
      size.width === layout.width && size.height >= layout.height ? size : layout,
    );
  }

  // After a drag, the library calls the `onClose` of its first render.
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  });

  function handleClose(): void {
    setContentSize(UNMEASURED_SIZE);
    onCloseRef.current?.();
  }

  const headerBar = (
    <View
      style={styles.header}
      onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
    >
      <TitleHeader
        variant="compactTitle"
        title={title}
        overline={overline}
        actions={
          <IconButton
            variant="secondary"
            icon="close"
            label={t('close')}
            onPress={() => ref.current?.close()}
          />
        }
      />
    </View>
  );
  const footerBar = footer ? (
    <Stack
      style={styles.footer}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer}
    </Stack>
  ) : null;

  return (
    <RawBottomSheet
      ref={ref}
      draggable
      closeOnPressBack
      height={maxHeight * Math.max(1, fontScale) + insets.bottom}
      openDuration={durationMs}
      closeDuration={durationMs}
      onOpen={Keyboard.dismiss}
      onClose={handleClose}
      customModalProps={{ ...FULL_WINDOW_MODAL_PROPS, 'aria-label': title }}
      // On Android, keyboard-controller takes over the keyboard insets of a modal's window.
      customAvoidingViewProps={{ enabled: false, behavior: undefined }}
      customStyles={{
        wrapper: [
          styles.scrim,
          { paddingTop: insets.top + spacing.xxl, paddingBottom: keyboardHeight },
        ],
        container: [styles.sheet, { maxHeight: fittedHeight }],
        draggableIcon: styles.handle,
      }}
    >
      {areBarsPinned && headerBar}
      <SheetContent isKeyboardOpen={keyboardHeight > 0}>
        {!areBarsPinned && headerBar}
        <Stack
          style={[styles.content, !footer && styles.contentWithoutFooter]}
          onLayout={handleContentLayout}
        >
          {children}
        </Stack>
        {!areBarsPinned && footerBar}
      </SheetContent>
      {areBarsPinned && footerBar}
      <View style={{ height: bottomInset }} />
    </RawBottomSheet>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    maxWidth: 600,
    alignSelf: 'center',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.container,
  },
  handle: { width: 44, backgroundColor: colors.outline },
  header: { paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  contentWithoutFooter: { paddingBottom: spacing.xl },
  footer: { padding: spacing.xl, paddingTop: spacing.md },
});
