import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/** FlashList 2.0.2 throws on a layout event that arrives after its row was removed. */
export function ListCell({ onLayout, ...props }: ViewProps): ReactNode {
  const isMountedRef = useRef(false);
  useLayoutEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  return <View {...props} onLayout={(event) => isMountedRef.current && onLayout?.(event)} />;
}
