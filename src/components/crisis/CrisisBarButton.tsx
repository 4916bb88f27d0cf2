import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { useSinglePress } from '@/src/hooks/useSinglePress';

type Props = {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  color: 'danger' | 'primary';
  onPress: () => void;
};

export function CrisisBarButton({
  icon,
  label,
  accessibilityLabel = label,
  color,
  onPress,
}: Props): ReactElement {
  // On iOS a repeated request rejects while the composer opens, and its fallback leaves the app.
  const handlePress = useSinglePress(onPress);

  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel}
      onPress={handlePress}
      className="min-h-12 min-w-11 shrink grow items-center justify-center gap-0.5 px-0.5 py-1"
    >
      <Icon name={icon} size={18} color={color} />
      <Text variant="bar" color={color} className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
