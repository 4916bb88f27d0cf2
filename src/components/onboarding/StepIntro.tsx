import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { IconName } from '@/src/components/ui/Icon';
import { Illustration } from '@/src/components/ui/Illustration';
import { Text } from '@/src/components/ui/Text';
import type { Tone } from '@/src/components/ui/tones';
import { useIsShortWindow } from '@/src/hooks/useIsShortWindow';
import { useAnnouncement } from '@/src/hooks/useScreenReader';

/** The illustration's share of the window's height. */
const HEIGHT_RATIOS = { sun: 0.22, icon: 0.15 };

type Props = { title: string; message?: string; icon?: IconName; tone?: Tone };

export function StepIntro({ title, message, icon, tone }: Props): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  useAnnouncement(title);

  return (
    <>
      {!isShortWindow && (
        <Illustration
          icon={icon}
          tone={tone}
          height={Math.round(windowHeight * HEIGHT_RATIOS[icon ? 'icon' : 'sun'])}
        />
      )}
      <View className="gap-1.5">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {message ? <Text color="foregroundSecondary">{message}</Text> : null}
      </View>
    </>
  );
}
