import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import Receipt from 'lucide-react-native/icons/receipt';
import { StyleSheet, View } from 'react-native';
import { Copy, Tap } from '@/components';
import { column, space, usePalette } from '@/theme';

export const TABS = [
  { name: 'index', label: 'Dashboard', icon: House, needs: 'member' },
  { name: 'invoices', label: 'Invoices', icon: FileText, needs: 'books' },
  { name: 'purchase-orders', label: 'POs', icon: ClipboardList, needs: 'member' },
  { name: 'receipts', label: 'Receipts', icon: Receipt, needs: 'member' },
  { name: 'more', label: 'More', icon: Menu, needs: 'member' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const palette = usePalette();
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
          return (
            <Tap
              key={name}
              role="tab"
              aria-label={label}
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
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
});
