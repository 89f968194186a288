import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Search from 'lucide-react-native/icons/search';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import SquareMinus from 'lucide-react-native/icons/square-minus';
import X from 'lucide-react-native/icons/x';

const glyphs: Record<string, typeof Check> = {
  'arrow-left': ArrowLeft,
  check: Check,
  'checkbox-blank-outline': Square,
  'checkbox-marked': SquareCheck,
  'chevron-down': ChevronDown,
  'chevron-right': ChevronRight,
  'chevron-up': ChevronUp,
  close: X,
  magnify: Search,
  'minus-box': SquareMinus,
};

/** Draws the icons that Paper's own controls ask for by their Material names. Metro and Jest alias it in. */
export default function PaperGlyph({ name, color, size }: { name: string; color: string; size: number }) {
  const Glyph = glyphs[name];
  return Glyph ? <Glyph color={color} size={size} /> : null;
}
