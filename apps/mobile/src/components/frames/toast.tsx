import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { carryToastOver } from '@/platform/notices';
import { column, space, type Tone } from '@/theme';
import { Notice } from '../basics/Notice';

function Banner({ tone, lines }: { tone: Tone; lines: (string | undefined)[] }) {
  const message = lines.filter(Boolean).join('\n');
  if (!message) return null;
  // The side margins leave the top bar's buttons within reach.
  return (
    <View style={[column, { paddingHorizontal: space.xxxl * 2, pointerEvents: 'none' }]}>
      <Notice tone={tone} message={message} />
    </View>
  );
}

const config: ToastConfig = {
  success: ({ text1, text2 }) => <Banner tone="good" lines={[text1, text2]} />,
  error: ({ text1, text2 }) => <Banner tone="bad" lines={[text1, text2]} />,
  info: ({ text1, text2 }) => <Banner tone="info" lines={[text1, text2]} />,
};

export function ToastHost() {
  useEffect(() => carryToastOver, []);
  return <Toast config={config} topOffset={useSafeAreaInsets().top + space.sm} />;
}
