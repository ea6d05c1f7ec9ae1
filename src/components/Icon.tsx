import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { type ColorName, sizes, useTheme } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = sizes.icon, color = 'textPrimary' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={useTheme().colors[color]} aria-hidden />;
}
