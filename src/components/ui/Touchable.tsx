import type { ComponentProps, ReactElement } from 'react';
import { Pressable, type Role } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.85;
const TIMING = { duration: 150 };

type PressableProps = ComponentProps<typeof Pressable>;
type Props = Omit<PressableProps, 'role' | 'style' | 'onPressIn' | 'onPressOut'> & {
  role: Role;
  'aria-label': string;
};

/** NativeWind resolves `className` only on an element that the app's own code creates. */
function StyledPressable(props: PressableProps): ReactElement {
  return <Pressable {...props} />;
}

const AnimatedPressable = Animated.createAnimatedComponent(StyledPressable);

/** The base of every control: it requires a role and a label, and shows that it is pressed. */
export function Touchable(props: Props): ReactElement {
  const pressProgress = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_SCALE]) }],
  }));

  return (
    <AnimatedPressable
      {...props}
      style={style}
      onPressIn={() => pressProgress.set(withTiming(1, TIMING))}
      onPressOut={() => pressProgress.set(withTiming(0, TIMING))}
    />
  );
}
