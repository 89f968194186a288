import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

export interface PinchableProps {
  /** Gets the change of scale since the last call. */
  onPinch: (factor: number) => void;
  children: ReactNode;
}

export function Pinchable({ onPinch, children }: PinchableProps) {
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => onPinch(scaleChange));
  // A modal lies outside the app's gesture root on Android, so this brings its own.
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <GestureDetector gesture={pinch}>
        <View collapsable={false} style={{ flex: 1 }}>
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
