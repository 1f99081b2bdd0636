import { type RefObject, useRef } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

export interface AnchoredScrollProps {
  ref: RefObject<KeyboardAwareScrollViewRef | null>;
  onContentSizeChange: () => void;
  onTouchStart: () => void;
}

interface ScrollAnchor {
  scrollProps: AnchoredScrollProps;
  /** For a view that holds the whole content of the scroll view. */
  contentRef: RefObject<View | null>;
  anchorRef: RefObject<View | null>;
}

/** Keeps a view at the top while the content around it loads, until the first touch. */
export function useScrollAnchor(isEnabled: boolean): ScrollAnchor {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const anchorRef = useRef<View>(null);
  const wasTouchedRef = useRef(false);

  function scrollToAnchor(): void {
    if (!isEnabled || wasTouchedRef.current || !contentRef.current) return;
    anchorRef.current?.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: top, animated: false }),
    );
  }

  function releaseAnchor(): void {
    wasTouchedRef.current = true;
  }

  return {
    scrollProps: {
      ref: scrollViewRef,
      onContentSizeChange: scrollToAnchor,
      onTouchStart: releaseAnchor,
    },
    contentRef,
    anchorRef,
  };
}
