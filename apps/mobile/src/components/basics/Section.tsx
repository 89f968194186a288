import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '@/theme';
import { Copy } from './Copy';

interface Props {
  title: string;
  children: ReactNode;
  action?: ReactNode;
  /** Small grey capitals, as on detail pages. */
  small?: boolean;
}

export function Section({ title, children, action, small }: Props) {
  return (
    <View style={{ gap: small ? space.sm : space.md, marginTop: space.sm }}>
      <View style={{ flexDirection: 'row', alignItems: 'center', gap: space.sm }}>
        <Copy role="heading" variant={small ? 'overline' : 'title'} muted style={{ flex: 1 }}>
          {title}
        </Copy>
        {action}
      </View>
      {children}
    </View>
  );
}
