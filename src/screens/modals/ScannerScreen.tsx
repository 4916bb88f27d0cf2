import type { ReactElement } from 'react';

import { ScanProgress } from '@/src/components/scanner/ScanProgress';
import { ScanPrompt } from '@/src/components/scanner/ScanPrompt';
import { ScanReview } from '@/src/components/scanner/ScanReview';
import { useLabelScan } from '@/src/hooks/useLabelScan';
import type { ScreenProps } from '@/src/navigation/routes';
import { applyScannedProduct } from '@/src/stores/sessionDraftStore';
import type { ProductValues } from '@/src/types/product';

export function ScannerScreen({ navigation, route }: ScreenProps<'Scanner'>): ReactElement {
  const draftId = route.params?.draftId;
  const { state, startScan, openReview, resetScan } = useLabelScan();

  function openEditor(): void {
    // The second tap of a double tap would otherwise close the editor too.
    if (!navigation.isFocused()) return;
    if (draftId === undefined) navigation.replace('SessionEditor');
    else navigation.goBack();
  }

  function confirmProduct(values: ProductValues): void {
    applyScannedProduct(draftId, values);
    openEditor();
  }

  if (state.status === 'reading') return <ScanProgress />;
  if (state.status === 'review') {
    return <ScanReview review={state.review} onConfirm={confirmProduct} onRescan={resetScan} />;
  }
  return (
    <ScanPrompt
      key={state.status}
      state={state}
      onScan={startScan}
      onReview={openReview}
      onEnterManually={openEditor}
    />
  );
}
