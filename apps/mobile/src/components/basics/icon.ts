import type { ComponentType } from 'react';

/** Any single import from `lucide-react-native/icons/<name>`. */
export type IconType = ComponentType<{ color?: string; size?: number; strokeWidth?: number }>;
