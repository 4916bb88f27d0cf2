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
  // Only the text beside the dismiss button leaves room for it.
  const firstTextClass = onDismiss ? 'pr-8' : '';
  return (
    <View className={`gap-3 rounded-card p-3.5 ${containerClass}`}>
      <View className="flex-row items-start gap-2.5">
        <Icon name={icon} color={color} />
        <View className="flex-1 gap-0.5">
          {title ? (
            <Text variant="captionStrong" className={firstTextClass}>
              {title}
            </Text>
          ) : null}
          <Text
            variant="caption"
            color="foregroundSecondary"
            className={title ? '' : firstTextClass}
          >
            {message}
          </Text>
        </View>
      </View>
      {children}
      {onDismiss && (
        <View className="absolute right-0.5 top-0.5">
          <IconButton icon="close" label="Dismiss" onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}
