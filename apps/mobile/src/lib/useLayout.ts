import { useWindowDimensions } from 'react-native';

import { breakpoints } from '../theme/tokens';

const MIN_LARGE_FONT_SCALE = 1.2;

interface Layout {
  /** The tabs are a side rail and screens have two columns. */
  isWide: boolean;
  /** A video is large enough in one of two columns. */
  isExtraWide: boolean;
  isLandscape: boolean;
  /** Content that is one column in portrait has room for two. */
  isWideLandscape: boolean;
  /** A decorative picture would push the main controls out of view. */
  isShort: boolean;
  /** A phone in landscape, where fixed headers and footers must leave height for the content. */
  isShortLandscape: boolean;
  /** The system's font scale is too large for layouts with fixed shares. */
  isLargeText: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isWide: width >= breakpoints.wide,
    isExtraWide: width >= breakpoints.extraWide,
    isLandscape: width > height,
    isWideLandscape: width >= breakpoints.wide && width > height,
    isShort: height < breakpoints.tall,
    isShortLandscape: height < breakpoints.tallLandscape && width > height,
    isLargeText: fontScale >= MIN_LARGE_FONT_SCALE,
  };
}
