import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Button } from './Button';

interface Props {
  submitLabel: string;
  running?: 'draft' | 'submit';
  onSaveDraft: () => void;
  onSubmit: () => void;
}

/** The footer of an editor whose record needs approval. */
export function DraftButtons({ submitLabel, running, onSaveDraft, onSubmit }: Props) {
  const shared = { size: 'footer', disabled: !!running, style: styles.button } as const;
  return (
    <View style={styles.buttons}>
      <Button {...shared} label="Save draft" variant="outlined" loading={running === 'draft'} onPress={onSaveDraft} />
      <Button {...shared} label={submitLabel} loading={running === 'submit'} onPress={onSubmit} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
