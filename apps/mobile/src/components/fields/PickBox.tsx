import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { space, usePalette } from '@/theme';
import { Copy } from '../basics/Copy';
import type { IconType } from '../basics/icon';
import { Tap } from '../basics/Tap';
import { FieldFrame, useFieldBox, type FieldLabel } from './FieldFrame';

interface Props extends FieldLabel {
  text?: string;
  placeholder?: string;
  error?: string;
  icon?: IconType;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like a field and opens a picker. */
export function PickBox({
  text,
  placeholder = 'Choose',
  icon: Icon = ChevronDown,
  disabled,
  onPress,
  ...frame
}: Props) {
  const palette = usePalette();
  const box = useFieldBox(frame.error);
  return (
    <FieldFrame {...frame}>
      <Tap
        aria-label={`${frame.label}: ${text || placeholder}`}
        disabled={disabled}
        onPress={onPress}
        style={[box, { paddingHorizontal: space.lg, gap: space.sm }]}
      >
        <Copy muted={!text || disabled} numberOfLines={1} style={{ flex: 1 }}>
          {text || placeholder}
        </Copy>
        <Icon size={18} color={palette.muted} />
      </Tap>
    </FieldFrame>
  );
}
