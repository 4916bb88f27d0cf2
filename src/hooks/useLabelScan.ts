import { useRef, useState } from 'react';

import { createLabelReview, type LabelReview } from '@/src/lib/labels/createLabelReview';
import { PRODUCT_FIELDS } from '@/src/lib/products/productForm';
import type { PhotoSource } from '@/src/services/photos';
import { scanLabel, type ScanResult } from '@/src/services/scanLabel';

import { useServices } from './useServices';

/** The states in which the user chooses how to get a photo. */
export type ScanPromptState =
  | { status: 'idle' }
  | { status: 'unreadable'; review: LabelReview }
  | Exclude<ScanResult, { status: 'recognized' }>;

type ScanState =
  ScanPromptState | { status: 'reading' } | { status: 'review'; review: LabelReview };

type LabelScan = {
  state: ScanState;
  startScan: (source: PhotoSource) => void;
  openReview: (review: LabelReview) => void;
  resetScan: () => void;
};

function toScanState(result: ScanResult): ScanState {
  if (result.status !== 'recognized') return result;
  const review = createLabelReview(result.lines);
  const hasReadField = review.unreadFields.length < PRODUCT_FIELDS.length;
  return { status: hasReadField ? 'review' : 'unreadable', review };
}

export function useLabelScan(): LabelScan {
  const services = useServices();
  const [state, setState] = useState<ScanState>({ status: 'idle' });
  const isScanningRef = useRef(false);

  async function runScan(source: PhotoSource): Promise<void> {
    if (isScanningRef.current) return;
    isScanningRef.current = true;
    const result = await scanLabel(services, source, () => setState({ status: 'reading' }));
    isScanningRef.current = false;
    setState(toScanState(result));
  }

  return {
    state,
    startScan: (source) => void runScan(source),
    openReview: (review) => setState({ status: 'review', review }),
    resetScan: () => setState({ status: 'idle' }),
  };
}
