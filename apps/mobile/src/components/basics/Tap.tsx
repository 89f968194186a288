import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { pressedLook } from '@/theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  /** For an area that draws nothing of its own, and so cannot fade. */
  pressedStyle?: ViewStyle;
  onPress?: () => void;
}

/** A pressable area that has a role and shows that it is pressed. */
export function Tap({ style, pressedStyle = pressedLook, role = 'button', onPress, ...rest }: Props) {
  // In a browser only buttons answer the space bar, but people expect it of radios, tabs and checkboxes too.
  const spaceBar = Platform.OS === 'web' &&
    role !== 'button' &&
    !rest.disabled && {
      onKeyDown: (event: KeyboardEvent) => {
        if (event.key !== ' ') return;
        event.preventDefault();
        onPress?.();
      },
    };
  return (
    <Pressable
      role={role}
      onPress={() => onPress?.()}
      {...(spaceBar as object)}
      {...rest}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}
