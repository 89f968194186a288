import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, usePalette } from '@/theme';
import { Button } from '../basics/Button';
import { Copy } from '../basics/Copy';
import type { IconType } from '../basics/icon';

export interface EmptyProps {
  icon: IconType;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Empty({ icon: Icon, title, message, action, children }: EmptyProps) {
  return (
    <View style={styles.box}>
      <Icon size={48} strokeWidth={1.5} color={usePalette().tones.neutral.fill} />
      <Copy role="heading" variant="heading" center>
        {title}
      </Copy>
      <Copy muted center style={styles.message}>
        {message}
      </Copy>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', gap: space.md, paddingVertical: space.huge, paddingHorizontal: space.lg },
  action: { minWidth: 200, marginTop: space.sm },
  message: { maxWidth: 340 },
});
