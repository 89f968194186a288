import { useWindowDimensions, View } from 'react-native';
import { size, space, type Tone } from '@/theme';
import { Copy } from './Copy';
import { Tap } from './Tap';

interface Props {
  label: string;
  figure: string;
  caption: string;
  tone?: Tone;
  onPress?: () => void;
}

const LARGEST = 64;
/** A digit's width as a share of the font size. The browser cannot shrink text to fit by itself. */
const DIGIT_WIDTH = 0.58;

/** The one figure that a page is about. */
export function HeroFigure({ label, figure, caption, tone, onPress }: Props) {
  const room = Math.min(useWindowDimensions().width, size.column) - 2 * space.lg;
  const fontSize = Math.min(LARGEST, Math.floor(room / (figure.length * DIGIT_WIDTH)));
  const words = (
    <>
      <Copy variant="overline" muted tone={tone}>
        {label}
      </Copy>
      <Copy
        variant="hero"
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.2 }}
      >
        {figure}
      </Copy>
      <Copy variant="small" muted>
        {caption}
      </Copy>
    </>
  );
  return onPress ? <Tap onPress={onPress}>{words}</Tap> : <View accessible>{words}</View>;
}
