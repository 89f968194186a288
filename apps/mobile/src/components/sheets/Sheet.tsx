import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, radius, space, usePalette } from '@/theme';
import { Copy } from '../basics/Copy';
import { RoundButton } from '../basics/RoundButton';
import { ToastHost } from '../frames/toast';

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Stays above the scrolling part: a search field. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Something is typed, which a stray tap beside the sheet must not throw away. */
  hasText?: boolean;
  children?: ReactNode;
}

// React Native's Modal, unlike Paper's, holds keyboard focus and closes on Escape.
export function Sheet({ visible, title, onClose, header, footer, hasText, children }: SheetProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  const tapBeside = () => (hasText || Keyboard.isVisible() ? Keyboard.dismiss() : onClose());
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { backgroundColor: palette.scrim }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={tapBeside} style={StyleSheet.absoluteFill} />
        <View
          style={[
            column,
            styles.sheet,
            { backgroundColor: palette.page, borderColor: palette.hairline, paddingBottom: insets.bottom + space.lg },
          ]}
        >
          <View style={[styles.inset, styles.bar]}>
            <Copy role="heading" variant="heading" style={styles.title}>
              {title}
            </Copy>
            <RoundButton icon={X} label="Close" onPress={onClose} />
          </View>
          {!!header && <View style={styles.inset}>{header}</View>}
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.inset}>
            {children}
          </ScrollView>
          {!!footer && <View style={styles.inset}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
      {/* A modal covers the root's toasts. */}
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    maxHeight: '85%',
    borderWidth: 1,
    borderBottomWidth: 0,
    gap: space.md,
    paddingTop: space.lg,
    borderTopLeftRadius: radius.xxl,
    borderTopRightRadius: radius.xxl,
  },
  inset: { gap: space.md, paddingHorizontal: space.lg },
  bar: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
