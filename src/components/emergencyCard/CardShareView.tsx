import { useRef, type ReactElement } from 'react';
import { useWindowDimensions, type View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { ButtonRow } from '@/src/components/ui/ButtonRow';
import { FieldError } from '@/src/components/ui/FieldError';
import { IconButton } from '@/src/components/ui/IconButton';
import { SubScreen } from '@/src/components/ui/SubScreen';
import { Text } from '@/src/components/ui/Text';
import { useCardSharing, type CardFormat } from '@/src/hooks/useCardSharing';
import { useIsShortWindow } from '@/src/hooks/useIsShortWindow';
import type { CardContent } from '@/src/lib/emergencyCard/getCardContent';

import { CardPreview } from './CardPreview';

const SHARE_ERRORS: Record<CardFormat, string> = {
  image: 'The image couldn’t be shared. Try again, or share the PDF.',
  pdf: 'The PDF couldn’t be shared. Try again, or share the image.',
};

/** Below this window width, an icon would stack the two buttons over half of the card. */
const MIN_ICON_WINDOW_WIDTH = 360;
/** At a font scale of 1. In a shorter window the buttons follow the card, so that it can be read. */
const MIN_FOOTER_WINDOW_HEIGHT = 480;

type Props = { content: CardContent; onEdit: () => void };

export function CardShareView({ content, onEdit }: Props): ReactElement {
  const { width } = useWindowDimensions();
  const cardRef = useRef<View>(null);
  const { pendingFormat, failedFormat, shareCard } = useCardSharing(content, cardRef);
  const isShortWindow = useIsShortWindow(MIN_FOOTER_WINDOW_HEIGHT);

  const shareButtons = (
    <>
      <FieldError message={failedFormat && SHARE_ERRORS[failedFormat]} />
      <ButtonRow>
        <Button
          label="Share PDF"
          variant="secondary"
          isBusy={pendingFormat === 'pdf'}
          onPress={() => shareCard('pdf')}
        />
        <Button
          label="Share image"
          icon={width < MIN_ICON_WINDOW_WIDTH ? undefined : 'share-outline'}
          isBusy={pendingFormat === 'image'}
          onPress={() => shareCard('image')}
        />
      </ButtonRow>
    </>
  );

  return (
    <SubScreen
      title="Emergency card"
      action={<IconButton icon="create-outline" label="Edit card" onPress={onEdit} />}
      footer={!isShortWindow && shareButtons}
    >
      <CardPreview content={content} captureTargetRef={cardRef} />
      <Text variant="caption" color="foregroundMuted" className="text-center">
        Only what you filled in is shown.
      </Text>
      {isShortWindow && shareButtons}
    </SubScreen>
  );
}
