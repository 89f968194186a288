import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import { radius, shadow, space, usePalette } from '@/theme';
import { Tap } from './Tap';

interface Props {
  children: ReactNode;
  /** `form` spaces fields; `rows` has no padding and rules a line between its children. */
  variant?: 'plain' | 'form' | 'rows';
  onPress?: () => void;
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, variant = 'plain', onPress, label, style }: Props) {
  const look = [styles.card, styles[variant], { backgroundColor: usePalette().card }, style];
  if (onPress)
    return (
      <Tap aria-label={label} onPress={onPress} style={look}>
        {children}
      </Tap>
    );
  if (variant !== 'rows') return <View style={look}>{children}</View>;
  return (
    <View style={look}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={typeof row === 'object' && 'key' in row ? row.key : index}>
          {index > 0 && <Divider style={styles.rule} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.xl, boxShadow: shadow.card },
  plain: { padding: space.lg, gap: space.md },
  form: { padding: space.xl, gap: space.lg, borderRadius: radius.xxl },
  rows: { overflow: 'hidden' },
  rule: { marginLeft: space.lg },
});
