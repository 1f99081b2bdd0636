import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, TextInput, View } from 'react-native';

import { spacing } from '../theme/tokens';

interface SheetContentProps {
  isKeyboardOpen: boolean;
  children: ReactNode;
}

/** The scrolling part of a sheet. It keeps the focused field in view as the keyboard shrinks it. */
export function SheetContent({ isKeyboardOpen, children }: SheetContentProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedField(event: LayoutChangeEvent): void {
    if (!isKeyboardOpen || !contentRef.current) return;
    const viewportHeight = event.nativeEvent.layout.height;
    const field = TextInput.State.currentlyFocusedInput();
    field?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = top + height + spacing.lg - viewportHeight;
      scrollViewRef.current?.scrollTo({ y: Math.max(0, offset), animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}
    >
      <View ref={contentRef} collapsable={false}>
        {children}
      </View>
    </ScrollView>
  );
}
