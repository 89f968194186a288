import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { pressedLook } from '@/theme';

/** A pressable area that has a role and shows that it is pressed. */
export function Tap({ style, ...rest }: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }) {
  return <Pressable role="button" {...rest} style={({ pressed }) => [style, pressed && pressedLook]} />;
}
