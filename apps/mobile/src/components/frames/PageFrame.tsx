import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/navigation';
import { column, size, space, usePalette } from '@/theme';
import { Copy } from '../basics/Copy';
import { RoundButton } from '../basics/RoundButton';
import { AgeReports, DataAge, useOldestAge } from './DataAge';
import { usePull } from './usePull';

export interface PageFrameProps {
  /** Without a title there is no top bar. */
  title?: string;
  /** `tab` is a tab's own page: title at left, no back button. */
  nav?: 'back' | 'close' | 'tab';
  onBack?: () => void;
  /** RoundButtons at the right of the top bar. */
  actions?: ReactNode;
  /** Stays under the top bar: search, chips. */
  header?: ReactNode;
  footer?: ReactNode;
  fab?: ReactNode;
  /** Pass false round a PagedList, which scrolls and pads itself. */
  scroll?: boolean;
  onRefresh?: () => unknown;
  /** A query's data that is drawn without Loaded or PagedList, so that the page can state its age. */
  shows?: unknown;
  children: ReactNode;
}

export function PageFrame({
  title,
  nav = 'back',
  onBack = goBack,
  actions,
  header,
  footer,
  fab,
  scroll = true,
  onRefresh,
  shows,
  children,
}: PageFrameProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  // KeyboardAvoidingView knows only its place in its parent, which the offline strip pushes down.
  const { y: pageTop } = useSafeAreaFrame();
  const pull = usePull(onRefresh);
  const { report, oldest } = useOldestAge(shows);
  const isTab = nav === 'tab';
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: palette.page,
          paddingTop: insets.top,
          paddingBottom: isTab ? 0 : insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={pageTop} style={styles.fill}>
        {title !== undefined && (
          <View style={[column, styles.bar]}>
            {!isTab && (
              <RoundButton
                icon={nav === 'close' ? X : ArrowLeft}
                label={nav === 'close' ? 'Close' : 'Back'}
                onPress={onBack}
              />
            )}
            <View style={[styles.fill, !!oldest && isTab && styles.aged]}>
              <Copy
                role="heading"
                variant={isTab ? 'display' : 'title'}
                center={!isTab}
                numberOfLines={2}
                maxFontSizeMultiplier={1.3}
              >
                {title}
              </Copy>
              {!!oldest && <DataAge key={oldest} at={oldest} center={!isTab} />}
            </View>
            <View style={styles.actions}>{actions}</View>
          </View>
        )}
        {!!header && <View style={[column, styles.header]}>{header}</View>}
        <View style={styles.fill}>
          <AgeReports value={report}>
            {scroll ? (
              <ScrollView
                // So that a page of text alone can be scrolled by keyboard.
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                refreshControl={onRefresh && <RefreshControl {...pull} tintColor={palette.accent} />}
                contentContainerStyle={[column, styles.content, !!fab && styles.clearOfFab]}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[column, styles.fill]}>{children}</View>
            )}
          </AgeReports>
          {!!fab && <View style={column}>{fab}</View>}
        </View>
        {!!footer && (
          <View style={{ borderTopWidth: 1, borderTopColor: palette.hairline }}>
            <View style={[column, styles.footer]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.topBar,
    paddingHorizontal: space.lg,
  },
  aged: { paddingTop: space.xs, paddingBottom: space.sm },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.sm, minWidth: size.target },
  header: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingTop: space.sm, paddingBottom: space.xxxl },
  clearOfFab: { paddingBottom: size.fab + space.huge },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
