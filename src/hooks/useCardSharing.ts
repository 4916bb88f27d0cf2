import { useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createCardHtml } from '@/src/lib/emergencyCard/createCardHtml';
import type { CardContent } from '@/src/lib/emergencyCard/getCardContent';

import { useDeferredShare } from './useDeferredShare';
import { useExclusiveTask } from './useExclusiveTask';
import { useServices } from './useServices';

const FILE_BASE_NAME = 'emergency-card';
const CARD_FORMATS = ['image', 'pdf'] as const;

export type CardFormat = (typeof CARD_FORMATS)[number];

type CardSharing = {
  /** The format that is being prepared or is in the share sheet. */
  pendingFormat: CardFormat | null;
  failedFormat: CardFormat | null;
  shareCard: (format: CardFormat) => void;
};

/** `cardRef` is the opaque view that shows `content`; the image is a capture of it. */
export function useCardSharing(content: CardContent, cardRef: RefObject<View | null>): CardSharing {
  const { pdfPrinter } = useServices();
  const shareFile = useDeferredShare();
  const [failedFormat, setFailedFormat] = useState<CardFormat | null>(null);

  async function shareImage(signal: AbortSignal): Promise<void> {
    setFailedFormat(null);
    const contents = await captureRef(cardRef, {
      format: 'png',
      // The library's temporary files are outside the cache, where the app could not remove them.
      result: 'base64',
      // On iOS a view taller than the screen is otherwise captured blank.
      useRenderInContext: true,
    });
    const fileName = `${FILE_BASE_NAME}.png`;
    await shareFile({ fileName, mimeType: 'image/png', contents, encoding: 'base64' }, signal);
  }

  async function sharePdf(signal: AbortSignal): Promise<void> {
    setFailedFormat(null);
    const pdfDocument = { fileName: `${FILE_BASE_NAME}.pdf`, html: createCardHtml(content) };
    await shareFile(await pdfPrinter.printPdf(pdfDocument), signal);
  }

  const tasks = {
    image: useExclusiveTask(shareImage, () => setFailedFormat('image')),
    pdf: useExclusiveTask(sharePdf, () => setFailedFormat('pdf')),
  };
  const pendingFormat = CARD_FORMATS.find((format) => tasks[format].isRunning) ?? null;

  function shareCard(format: CardFormat): void {
    if (pendingFormat === null) tasks[format].startTask();
  }

  return { pendingFormat, failedFormat, shareCard };
}
