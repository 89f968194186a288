import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import Receipt from 'lucide-react-native/icons/receipt';
import { StyleSheet, View } from 'react-native';
import { Copy, Tap } from '@/components';
import { useReviewCount } from '@/features/intake';
import { column, radius, size, space, usePalette } from '@/theme';

export const TABS = [
  { name: 'index', label: 'Dashboard', icon: House, needs: 'member' },
  { name: 'invoices', label: 'Invoices', icon: FileText, needs: 'books' },
  { name: 'purchase-orders', label: 'POs', icon: ClipboardList, needs: 'member' },
  { name: 'receipts', label: 'Receipts', icon: Receipt, needs: 'member' },
  { name: 'more', label: 'More', icon: Menu, needs: 'member' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const palette = usePalette();
  const toReview = useReviewCount();
  const open = TABS.filter(({ name }) => state.routeNames.includes(name));
  return (
    <View
      style={{
        backgroundColor: palette.page,
        borderTopColor: palette.hairline,
        borderTopWidth: 1,
        paddingBottom: insets.bottom,
      }}
    >
      <View role="tablist" style={[column, styles.tabs]}>
        {open.map(({ name, label, icon: Icon }) => {
          const active = state.routes[state.index]?.name === name;
          const count = name === 'invoices' ? toReview : 0;
          return (
            <Tap
              key={name}
              role="tab"
              aria-label={count > 0 ? `${label}, ${count} to review` : label}
              aria-selected={active}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon size={24} color={active ? palette.accent : palette.muted} />
              <Copy
                variant={active ? 'captionStrong' : 'caption'}
                tone={active ? 'good' : 'neutral'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                adjustsFontSizeToFit
              >
                {label}
              </Copy>
              {count > 0 && (
                <View style={[styles.badge, { backgroundColor: palette.mint }]}>
                  <Copy variant="captionStrong" maxFontSizeMultiplier={1.2} style={{ color: palette.onMint }}>
                    {count > 99 ? '99+' : count}
                  </Copy>
                </View>
              )}
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  badge: {
    position: 'absolute',
    top: 2,
    left: '56%',
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
  tab: {
    flexGrow: 1,
    flexBasis: 'auto',
    minWidth: size.target,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
  },
});
