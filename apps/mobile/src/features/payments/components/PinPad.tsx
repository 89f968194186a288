import { PIN_TRIES } from '@payables/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Copy, Loaded, Notice } from '@/components';
import { formatDateTime } from '@/format';
import { radius, space, usePalette } from '@/theme';
import { PIN_LENGTH, usePinEntry, type PinAction } from '../hooks/usePinEntry';
import { Keypad } from './Keypad';
import { PinForm } from './PinForm';

/** Acts on the sixth digit. Someone with no PIN sets one here first, so that what they prepared is not lost. */
export function PinPad({ prompt, onPin }: { prompt: string; onPin: PinAction }) {
  const palette = usePalette();
  const { state, count, busy, problem, press, erase } = usePinEntry(onPin);
  const [isResetting, setResetting] = useState(false);
  return (
    <Loaded query={state}>
      {({ isSet, lockedUntil, triesLeft }) => {
        if (!isSet || isResetting)
          return (
            <>
              <PinForm isSet={isSet} onSaved={() => setResetting(false)} />
              {isSet && (
                <Button label="Enter my PIN instead" variant="text" size="small" onPress={() => setResetting(false)} />
              )}
            </>
          );
        if (lockedUntil)
          return (
            <Notice
              tone="bad"
              title="Paying is locked"
              message={`After wrong PINs or a password reset, paying waits. Try again after ${formatDateTime(lockedUntil)}.`}
            />
          );
        return (
          <>
            <Copy variant="label" center>
              {prompt}
            </Copy>
            <View accessible role="img" aria-label={`${count} of ${PIN_LENGTH} digits entered`} style={styles.dots}>
              {Array.from({ length: PIN_LENGTH }, (_, place) => (
                <View
                  key={place}
                  style={[
                    styles.dot,
                    { borderColor: palette.accent },
                    place < count && { backgroundColor: palette.accent },
                  ]}
                />
              ))}
            </View>
            {problem ? (
              <Notice tone="bad" message={problem} />
            ) : (
              <Copy variant="small" muted center aria-live="polite">
                {busy ? 'Confirming…' : triesLeft < PIN_TRIES ? `Tries left: ${triesLeft}` : 'Enter your six-digit PIN'}
              </Copy>
            )}
            <Keypad disabled={busy} onDigit={press} onErase={erase} />
            <Button
              label="Forgot your PIN?"
              variant="text"
              size="small"
              disabled={busy}
              onPress={() => setResetting(true)}
            />
          </>
        );
      }}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: space.lg, paddingVertical: space.sm },
  dot: { width: 16, height: 16, borderWidth: 2, borderRadius: radius.pill },
});
