import { useWindowDimensions } from 'react-native';

import { breakpoints } from '../theme/tokens';

interface Layout {
  /** The tabs are a side rail and screens have two columns. */
  isWide: boolean;
  /** A video is large enough in one of two columns. */
  isExtraWide: boolean;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  return { isWide: width >= breakpoints.wide, isExtraWide: width >= breakpoints.extraWide };
}
