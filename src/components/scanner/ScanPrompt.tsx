import type { ReactElement } from 'react';

import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import type { IconName } from '@/src/components/ui/Icon';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { Notice } from '@/src/components/ui/Notice';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { SubScreen } from '@/src/components/ui/SubScreen';
import type { ScanPromptState } from '@/src/hooks/useLabelScan';
import { useAnnouncement } from '@/src/hooks/useScreenReader';
import { useServices } from '@/src/hooks/useServices';
import type { LabelReview } from '@/src/lib/labels/createLabelReview';
import type { PhotoSource } from '@/src/services/photos';
import { showToast } from '@/src/stores/toastStore';

import { LabelIllustration } from './LabelIllustration';
import { describeScanProblem } from './describeScanProblem';

const CANCELLED_MESSAGE = 'No photo was chosen.';

type Props = {
  state: ScanPromptState;
  onScan: (source: PhotoSource) => void;
  onReview: (review: LabelReview) => void;
  onEnterManually: () => void;
};

/** Offers the camera, the gallery and manual entry: at first, and after a scan without a result. */
export function ScanPrompt({ state, onScan, onReview, onEnterManually }: Props): ReactElement {
  const { photos } = useServices();
  const problem = describeScanProblem(state);
  const isCancelled = state.status === 'cancelled';
  const isCameraBlocked = state.status === 'denied' && !state.canAskAgain;
  useAnnouncement(isCancelled ? CANCELLED_MESSAGE : problem?.title);

  function openSystemSettings(): void {
    photos.openSystemSettings().catch(() => showToast('Open your phone’s settings to allow it.'));
  }

  return (
    <SubScreen
      title="Scan label"
      exitButton="close"
      footer={
        isCameraBlocked ? (
          <Button label="Open system settings" icon="settings" onPress={openSystemSettings} />
        ) : (
          <Button label="Take a photo" icon="camera" onPress={() => onScan('camera')} />
        )
      }
    >
      {isCancelled && <Notice message={CANCELLED_MESSAGE} />}
      {problem ? (
        <EmptyState {...problem} tone="caution" />
      ) : (
        <EmptyState
          illustration={<LabelIllustration />}
          title="Fill the frame with the label"
          message="Hold it flat in even light, with the name and the THC and CBD numbers in view."
        />
      )}
      <RowGroup>
        {isCameraBlocked && (
          <OptionRow icon="camera" title="Try the camera again" onPress={() => onScan('camera')} />
        )}
        {state.status === 'unreadable' && state.review.nameOptions.length > 0 && (
          <OptionRow
            icon="text"
            title="Use the text found"
            onPress={() => onReview(state.review)}
          />
        )}
        <OptionRow icon="images" title="Choose from photos" onPress={() => onScan('gallery')} />
        <OptionRow icon="create" title="Type it in" onPress={onEnterManually} />
      </RowGroup>
      {!problem && (
        <Notice
          tone="neutral"
          icon="lock-closed"
          message="The label is read on this phone. Evenkeel doesn’t keep the photo or send it anywhere."
        />
      )}
    </SubScreen>
  );
}

type OptionRowProps = { icon: IconName; title: string; onPress: () => void };

function OptionRow({ icon, title, onPress }: OptionRowProps): ReactElement {
  return <ListRow leading={<IconTile icon={icon} />} title={title} onPress={onPress} />;
}
