import { MAX_FILES } from '@payables/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { toast } from '@/components';
import { useCreateReceiptMutation, useReadReceiptMutation } from '@/data/endpoints/receipts';
import { goBack } from '@/navigation';
import { pickDocuments, pickPhotos, type LocalFile } from '@/platform/pickers';

import { useUpload } from './useUpload';

export function useCapture() {
  const subject = useLocalSearchParams<{ for?: string }>().for === 'receipt' ? 'receipt' : 'invoice';
  const [pages, setPages] = useState<LocalFile[]>([]);
  const [aiming, setAiming] = useState(true);
  const [createReceipt] = useCreateReceiptMutation();
  const [readReceipt] = useReadReceiptMutation();
  const [savedKeys, setSavedKeys] = useState<string[]>();

  const upload = useUpload(async (fileKeys) => {
    if (subject === 'receipt') {
      for (const fileKey of fileKeys) {
        const receipt = await createReceipt({ fileKey }).unwrap();
        // The receipt is safe already. If reading fails, its details stay blank to be typed.
        void readReceipt(receipt);
      }
      toast.success('Receipt saved');
    }
    setSavedKeys(fileKeys);
  });

  // In an effect, so that an upload that ends after the screen was closed moves nobody.
  useEffect(() => {
    if (!savedKeys) return;
    if (subject === 'receipt') goBack();
    else router.replace({ pathname: '/invoice/edit', params: { fileKeys: savedKeys.join(',') } });
  }, [savedKeys, subject]);

  const sendPicked = (picking: Promise<LocalFile[]>) =>
    picking.then(
      (picked) => upload.send(picked.length > 0 ? [...pages, ...picked].slice(0, MAX_FILES) : []),
      () => toast.error('That file could not be opened. Choose another.'),
    );

  return {
    subject,
    pages,
    aiming,
    upload,
    hasUnsavedWork: !savedKeys && (pages.length > 0 || upload.state.step !== 'idle'),
    canAddPage: pages.length < MAX_FILES,
    keepPhoto(photo: LocalFile) {
      if (subject === 'receipt') return void upload.send([photo]);
      setPages([...pages, photo]);
      setAiming(false);
    },
    retake() {
      setPages(pages.slice(0, -1));
      setAiming(true);
    },
    addPage: () => setAiming(true),
    reviewPages: () => setAiming(false),
    sendPages: () => upload.send(pages),
    choosePhotos: () => sendPicked(pickPhotos({ limit: subject === 'invoice' ? MAX_FILES : 1 })),
    chooseFile: () => sendPicked(pickDocuments()),
    typeByHand: () => router.replace('/invoice/edit'),
  };
}

export type Capture = ReturnType<typeof useCapture>;
