import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { radius, shadow, size, space, usePalette } from '@/theme';
import type { IconType } from './icon';
import { Tap } from './Tap';

export function Fab({ label, onPress, icon: Icon = Plus }: { label: string; onPress: () => void; icon?: IconType }) {
  const palette = usePalette();
  return (
    <Tap aria-label={label} onPress={onPress} style={[styles.fab, { backgroundColor: palette.mint }]}>
      <Icon size={30} color={palette.onMint} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: space.xl,
    bottom: space.xl,
    width: size.fab,
    height: size.fab,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: shadow.fab,
  },
});
