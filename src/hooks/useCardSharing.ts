import { useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createCardHtml } from '@/src/lib/emergencyCard/createCardHtml';
import type { CardContent } from '@/src/lib/emergencyCard/getCardContent';

import { useServices } from './useServices';

const FILE_BASE_NAME = 'emergency-card';

export type CardFormat = 'image' | 'pdf';

type CardSharing = {
  /** The format that is being prepared or is in the share sheet. */
  pendingFormat: CardFormat | null;
  failedFormat: CardFormat | null;
  shareCard: (format: CardFormat) => void;
};

/** `cardRef` is the opaque view that shows `content`; the image is a capture of it. */
export function useCardSharing(content: CardContent, cardRef: RefObject<View | null>): CardSharing {
  const { fileSharing, pdfPrinter } = useServices();
  const [pendingFormat, setPendingFormat] = useState<CardFormat | null>(null);
  const [failedFormat, setFailedFormat] = useState<CardFormat | null>(null);

  async function shareImage(): Promise<void> {
    const contents = await captureRef(cardRef, {
      format: 'png',
      // The library's temporary files are outside the cache, where the app could not remove them.
      result: 'base64',
      // On iOS a view taller than the screen is otherwise captured blank.
      useRenderInContext: true,
    });
    await fileSharing.shareFile({
      fileName: `${FILE_BASE_NAME}.png`,
      mimeType: 'image/png',
      contents,
      encoding: 'base64',
    });
  }

  function sharePdf(): Promise<void> {
    return pdfPrinter.sharePdf({
      fileName: `${FILE_BASE_NAME}.pdf`,
      html: createCardHtml(content),
    });
  }

  function shareCard(format: CardFormat): void {
    if (pendingFormat !== null) return;
    setPendingFormat(format);
    setFailedFormat(null);
    void (format === 'image' ? shareImage() : sharePdf())
      .catch(() => setFailedFormat(format))
      .finally(() => setPendingFormat(null));
  }

  return { pendingFormat, failedFormat, shareCard };
}
