import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Copy, Disc, Notice, Progress, type IconType } from '@/components';
import { filesOf, useMediaSource, useOutbox, type OutboxItem } from '@/data';
import { radius, size, space } from '@/theme';
import type { OutboxActions } from '../hooks/useOutboxActions';
import { ICONS, noteOf } from '../wording';
import { PendingPill } from './PendingCard';

type HeadProps = { icon: IconType; title: string; note: string; file?: string; children?: ReactNode };

export function CardHead(props: HeadProps) {
  const picture = useMediaSource(props.file);
  // A PDF is no picture, and gets the icon.
  const [undrawn, setUndrawn] = useState<string>();
  return (
    <View style={styles.head}>
      {picture && undrawn !== props.file ? (
        <Image source={picture} accessibilityLabel="" onError={() => setUndrawn(props.file)} style={styles.picture} />
      ) : (
        <Disc icon={props.icon} tone="neutral" />
      )}
      <View style={styles.words}>
        <Copy variant="strong" numberOfLines={2}>
          {props.title}
        </Copy>
        <Copy variant="caption" muted>
          {props.note}
        </Copy>
      </View>
      <View>{props.children}</View>
    </View>
  );
}

export const CardButtons = ({ children }: { children: ReactNode }) => <View style={styles.buttons}>{children}</View>;

const CONFLICT_ADVICE = ' Fix puts your changes over the latest version, for you to check.';

export function OutboxCard({ item, actions }: { item: OutboxItem; actions: OutboxActions }) {
  const sending = useOutbox('sending');
  const { parked } = item;
  const mayEdit = !!item.form && !item.inDoubt;
  const isConflict = parked?.cause === 'conflict' && mayEdit;
  return (
    <Card>
      <CardHead icon={ICONS[item.kind]} title={item.summary.title} note={noteOf(item)} file={filesOf(item)[0]}>
        <PendingPill item={item} />
      </CardHead>
      {parked && <Notice tone="bad" message={parked.message + (isConflict ? CONFLICT_ADVICE : '')} />}
      {sending?.id === item.id ? (
        <Progress label="Sending" share={sending.share} />
      ) : (
        <CardButtons>
          <Button label="Discard" variant="text" size="small" onPress={() => actions.askToDiscard(item)} />
          {parked && <Button label="Retry" variant="outlined" size="small" onPress={() => actions.retry(item)} />}
          {mayEdit && (
            <Button
              label={parked ? 'Fix' : 'Edit'}
              variant={parked ? 'filled' : 'outlined'}
              size="small"
              onPress={() => actions.edit(item)}
            />
          )}
        </CardButtons>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  picture: { width: size.target, height: size.target, borderRadius: radius.md },
  words: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
});
