import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TONE_STYLES, type Tone } from './tones';

type Props = {
  title?: string;
  message: string;
  tone?: Tone;
  icon?: IconName;
  onDismiss?: () => void;
  /** Actions, shown below the message. */
  children?: ReactNode;
};

export function Notice({
  title,
  message,
  tone = 'info',
  icon = 'information-circle',
  onDismiss,
  children,
}: Props): ReactElement {
  const { containerClass, color } = TONE_STYLES[tone];
  return (
    <View className={`gap-3 rounded-card p-3.5 ${containerClass}`}>
      <View className="flex-row items-start gap-2.5">
        <Icon name={icon} color={color} />
        <View className="flex-1 gap-0.5">
          {title ? <Text variant="captionStrong">{title}</Text> : null}
          <Text variant="caption" color="foregroundSecondary">
            {message}
          </Text>
        </View>
        {onDismiss && (
          <View className="-mr-2.5 -mt-2.5">
            <IconButton icon="close" label="Dismiss" onPress={onDismiss} />
          </View>
        )}
      </View>
      {children}
    </View>
  );
}
