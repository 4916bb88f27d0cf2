import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsShortWindow } from '@/src/hooks/useIsShortWindow';

import type { IconName } from './Icon';
import { Illustration } from './Illustration';
import { Text } from './Text';
import type { Tone } from './tones';

type Props = {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the picture of `icon` and `tone`. */
  illustration?: ReactElement;
  /** The action. */
  children?: ReactNode;
};

export function EmptyState({
  title,
  message,
  icon,
  tone,
  illustration,
  children,
}: Props): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <View className="gap-4 py-2">
      {!isShortWindow && (illustration ?? <Illustration icon={icon} tone={tone} />)}
      <View className="gap-1 px-2">
        <Text role="heading" variant="section" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text color="foregroundSecondary" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
