import { MAX_FILES } from '@payables/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { flash } from '@/components';
import { showFailure, toastPending } from '@/data';
import { queueReceipt, useKeptPages } from '@/features/outbox';
import { goBack } from '@/navigation';
import { pickDocuments, pickPhotos, type LocalFile } from '@/platform/pickers';

import { queueFiles } from '../queueFiles';
import { usePageUpload } from './usePageUpload';

export function useCapture() {
  const subject = useLocalSearchParams<{ for?: string }>().for === 'receipt' ? 'receipt' : 'invoice';
  const upload = usePageUpload();
  const { pages, add, dropLast } = useKeptPages({ queued: upload.isStored });
  const [aiming, setAiming] = useState(false);
  const { fileKeys, left } = upload;
  const [receiptSaved, setReceiptSaved] = useState(false);

  async function send(files: LocalFile[]) {
    if (subject === 'invoice' || !files[0]) return upload.send(files);
    await queueReceipt(files[0]).then(() => {
      flash.success('Receipt saved');
      setReceiptSaved(true);
    }, showFailure);
  }

  // In an effect, so that an upload that ends after the screen was closed moves nobody.
  useEffect(() => {
    if (receiptSaved) goBack();
    else if (fileKeys) router.replace({ pathname: '/invoice/edit', params: { fileKeys: fileKeys.join(',') } });
    else if (left) {
      toastPending();
      router.replace('/to-review');
    }
  }, [receiptSaved, fileKeys, left]);

  const sendAsPages = (picked: LocalFile[]) => send(picked.length > 0 ? [...pages, ...picked].slice(0, MAX_FILES) : []);

  function sendAsDrafts(files: LocalFile[]) {
    void queueFiles(files);
    router.replace('/to-review');
  }

  const cannotOpen = () => flash.error('That file could not be opened. Choose another.');

  return {
    subject,
    pages,
    aiming: aiming || pages.length === 0,
    upload,
    hasUnsavedWork: !upload.isStored && pages.length > 0,
    canAddPage: pages.length < MAX_FILES,
    keepPhoto(photo: LocalFile) {
      if (subject === 'receipt') return void send([photo]);
      void add(photo).then(() => setAiming(false));
    },
    retake() {
      dropLast();
      setAiming(true);
    },
    addPage: () => setAiming(true),
    reviewPages: () => setAiming(false),
    sendPages: () => upload.send(pages),
    choosePhotos: () => pickPhotos({ limit: subject === 'invoice' ? MAX_FILES : 1 }).then(sendAsPages, cannotOpen),
    // Several photos are the pages of one invoice; several documents are an invoice each.
    chooseFile: () =>
      pickDocuments({ multiple: subject === 'invoice' }).then(
        (files) => (files.length > 1 ? sendAsDrafts(files) : sendAsPages(files)),
        cannotOpen,
      ),
    sendAsDrafts,
    typeByHand: () => router.replace('/invoice/edit'),
  };
}

export type Capture = ReturnType<typeof useCapture>;
