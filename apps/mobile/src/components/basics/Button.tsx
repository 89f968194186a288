import type { StyleProp, ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { fonts, radius, size, space, usePalette } from '@/theme';
import type { IconType } from './icon';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'text' | 'danger';
  /** `footer` is the one wide button of a sticky footer. */
  size?: 'small' | 'regular' | 'footer';
  icon?: IconType;
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const heights = { small: size.target, regular: 52, footer: 60 };
const modes = { filled: 'contained', outlined: 'outlined', text: 'text', danger: 'outlined' } as const;

export function Button({
  label,
  onPress,
  variant = 'filled',
  size: scale = 'regular',
  icon: Icon,
  loading,
  disabled,
  style,
}: ButtonProps) {
  const palette = usePalette();
  const ink = { filled: palette.onMint, outlined: palette.text, text: palette.accent, danger: palette.tones.bad.ink }[
    variant
  ];
  return (
    <PaperButton
      mode={modes[variant]}
      onPress={() => onPress()}
      loading={loading}
      disabled={disabled || loading}
      accessibilityLabel={label}
      buttonColor={variant === 'filled' ? palette.mint : undefined}
      textColor={ink}
      icon={Icon && (({ color }) => <Icon color={color} size={18} />)}
      style={[{ borderRadius: scale === 'footer' ? radius.lg : radius.xxxl }, style]}
      contentStyle={{ minHeight: heights[scale] }}
      labelStyle={[
        { fontFamily: fonts.semibold, fontSize: scale === 'small' ? 14 : 16, lineHeight: 22 },
        !Icon && !loading && { marginHorizontal: space.lg },
      ]}
    >
      {label}
    </PaperButton>
  );
}
