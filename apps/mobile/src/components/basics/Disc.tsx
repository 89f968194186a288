import { View } from 'react-native';
import { radius, usePalette, type Tone } from '@/theme';
import type { IconType } from './icon';

export function Disc({ icon: Icon, tone = 'good', size = 32 }: { icon: IconType; tone?: Tone; size?: number }) {
  const { ink, tint } = usePalette().tones[tone];
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: radius.pill,
        backgroundColor: tint,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon size={Math.max(16, size / 2)} color={ink} />
    </View>
  );
}
