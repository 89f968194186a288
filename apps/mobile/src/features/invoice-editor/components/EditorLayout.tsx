import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button, Copy, LeaveGuard, PageFrame, Pill, type PillProps } from '@/components';
import { DocumentPane, DocumentView } from '@/features/capture';
import { arrivalNote } from '@/features/intake';
import { formatAmount, formatCount } from '@/format';
import { space } from '@/theme';

import type { InvoiceEditor } from '../hooks/useInvoiceEditor';
import { DocumentFiles } from './DocumentFiles';
import { FirstFields, HeadingFields } from './HeadingFields';
import { LineFields } from './LineFields';
import { CheckNotices, ReadingNotice } from './Notices';
import { ReviewActions } from './ReviewActions';
import { TotalFields } from './TotalFields';

export function EditorLayout({ editor }: { editor: InvoiceEditor }) {
  const { fileKeys, values, beside } = editor;
  const { arrival } = editor.walk;
  const linesFirst = editor.first.includes('lines');
  const verb = arrival ? 'Review' : !editor.isNew ? 'Edit' : fileKeys.length > 0 ? 'Check' : 'New';
  return (
    <FormProvider {...editor.form}>
      <View style={styles.panes}>
        {beside && (
          <DocumentPane fileKeys={fileKeys} turns={editor.turns} spot={editor.spotOf(editor.inspected.at(-1))} />
        )}
        <PageFrame
          title={`${verb} ${values.kind === 'invoice' ? 'invoice' : 'credit note'}`}
          nav="close"
          actions={arrival && <ReviewActions editor={editor} />}
          footer={<Footer editor={editor} />}
        >
          {!beside && <DocumentView fileKeys={fileKeys} turns={editor.turns} />}
          {arrival && (
            <Copy variant="small" muted center>
              {arrivalNote(arrival)}
            </Copy>
          )}
          <ReadingNotice editor={editor} />
          <CheckNotices editor={editor} />
          <FirstFields editor={editor} />
          {linesFirst && <LineFields editor={editor} />}
          <HeadingFields editor={editor} />
          {!linesFirst && <LineFields editor={editor} />}
          <TotalFields editor={editor} />
          <DocumentFiles editor={editor} />
        </PageFrame>
      </View>
      <LeaveGuard when={editor.hasUnsavedWork} />
    </FormProvider>
  );
}

function verdictOf({ check, duplicate, difference, order }: InvoiceEditor): PillProps | undefined {
  if (duplicate) return { label: 'Duplicate', tone: 'bad' };
  if (difference !== 0) return { label: 'Does not add up', tone: 'waiting' };
  if (check?.matchStatus === 'exception')
    return { label: formatCount(check.exceptions.length, 'exception'), tone: 'bad' };
  if (check?.matchStatus === 'matched' && order) return { label: `Matches ${order.number}`, tone: 'good' };
}

function Footer({ editor }: { editor: InvoiceEditor }) {
  const { values, busy, save, walk } = editor;
  const verdict = verdictOf(editor);
  return (
    <>
      <View style={styles.line}>
        <View role="status">{verdict ? <Pill {...verdict} /> : <Copy muted>Total</Copy>}</View>
        <Copy variant="figure" style={styles.total}>
          {formatAmount(values.total || editor.linesPlusTax, values.currency)}
        </Copy>
      </View>
      <View style={styles.line}>
        <Button
          label="Save draft"
          variant="outlined"
          loading={busy === 'draft'}
          disabled={!!busy}
          onPress={() => save('draft')}
        />
        <Button
          label={walk.arrival && walk.hasOthers ? 'Submit and next' : 'Submit'}
          loading={busy === 'submit'}
          disabled={!!busy}
          onPress={() => save('submit')}
          style={styles.main}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  total: { flexGrow: 1, textAlign: 'right' },
  main: { flexGrow: 1 },
});
