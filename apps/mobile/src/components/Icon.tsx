import Ionicons from '@expo/vector-icons/Ionicons';
import { type ReactNode, useContext } from 'react';

import { TextColorContext } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, color }: IconProps): ReactNode {
  const textColors = useContext(TextColorContext);
  return <Ionicons name={name} size={size} color={color ?? textColors.primary} aria-hidden />;
}
