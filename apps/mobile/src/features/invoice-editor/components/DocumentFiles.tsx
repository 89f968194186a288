import { MAX_FILES } from '@payables/domain';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { Card, Row, Section, flash } from '@/components';
import { UploadStatus } from '@/features/capture';
import { pickDocuments, pickPhotos, type LocalFile } from '@/platform/pickers';

import type { InvoiceEditor } from '../hooks/useInvoiceEditor';

/** Adds pages to the invoice's document, or takes it off. What is added here is kept with the invoice and not read. */
export function DocumentFiles({ editor: { fileKeys, upload, removeDocument } }: { editor: InvoiceEditor }) {
  const room = MAX_FILES - fileKeys.length;
  const add = (picking: Promise<LocalFile[]>) =>
    picking.then(upload.send, () => flash.error('That file could not be opened. Choose another.'));
  return (
    <Section title="Document">
      {upload.state.step !== 'idle' ? (
        <UploadStatus upload={upload} />
      ) : (
        <Card variant="rows">
          {room > 0 && <Row icon={Images} title="Attach photos" onPress={() => add(pickPhotos({ limit: room }))} />}
          {room > 0 && <Row icon={FileText} title="Attach a PDF or XML file" onPress={() => add(pickDocuments())} />}
          {fileKeys.length > 0 && <Row icon={Trash2} tone="bad" title="Remove the document" onPress={removeDocument} />}
        </Card>
      )}
    </Section>
  );
}
