import { useNavigation, usePreventRemove } from '@react-navigation/native';

/**
 * While `isSubViewOpen`, the iOS back swipe calls `onBack` instead of removing the route. Any other
 * action that removes the route, such as a deep link, proceeds.
 */
export function useSubViewBack(isSubViewOpen: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(isSubViewOpen, ({ data: { action } }) => {
    if (action.type === 'POP') onBack();
    else navigation.dispatch(action);
  });
}
