import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Copy, Disc, PageFrame, type IconType } from '@/components';
import { space } from '@/theme';

interface Props {
  headline: string;
  subline: string;
  icon?: IconType;
  children: ReactNode;
}

/** The frame of the pages that come before the tabs. */
export function WelcomePage({ headline, subline, icon = ReceiptText, children }: Props) {
  return (
    <PageFrame>
      <View style={styles.column}>
        <View style={styles.head}>
          <Disc icon={icon} size={64} />
          <Copy role="heading" variant="display" center>
            {headline}
          </Copy>
          <Copy muted center>
            {subline}
          </Copy>
        </View>
        {children}
      </View>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, width: '100%', maxWidth: 420, alignSelf: 'center', justifyContent: 'center', gap: space.lg },
  head: { alignItems: 'center', gap: space.sm, paddingTop: space.lg, paddingBottom: space.sm },
});
