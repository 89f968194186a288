import { useId } from 'react';
import { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { usePalette, type Tone } from '@/theme';

const TILE = 6;
const TEXTURES = {
  solid: '',
  upright: 'M3 0V6',
  slanted: 'M-1 1L1 -1M0 6L6 0M5 7L7 5',
  dotted: 'M3 2V4',
  level: 'M0 3H6',
};

/** A colour with a texture of its own, so that no chart rests on colour alone. */
export interface Shading {
  tone: Tone;
  texture: keyof typeof TEXTURES;
}

/** Put `defs` inside the Svg, and fill its shapes with `fillOf`. */
export function useShadings(shadings: readonly Shading[]) {
  const palette = usePalette();
  // In a browser every drawing shares one set of ids, and a hidden screen's patterns paint nothing.
  const prefix = useId().replace(/\W/g, '');
  const idOf = ({ tone, texture }: Shading) => `${prefix}${tone}${texture}`;
  const defs = (
    <Defs>
      {shadings.map((shading) => (
        <Pattern key={idOf(shading)} id={idOf(shading)} patternUnits="userSpaceOnUse" width={TILE} height={TILE}>
          <Rect width={TILE} height={TILE} fill={palette.tones[shading.tone].fill} />
          {shading.texture !== 'solid' && (
            <Path d={TEXTURES[shading.texture]} stroke={palette.card} strokeOpacity={0.55} strokeWidth={1.4} />
          )}
        </Pattern>
      ))}
    </Defs>
  );
  return { defs, fillOf: (shading: Shading) => `url(#${idOf(shading)})` };
}
