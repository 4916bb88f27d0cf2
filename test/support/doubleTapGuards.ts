import { screen } from '@testing-library/react-native';

import { DoubleTapGuard } from '@/src/components/ui/DoubleTapGuard';

function listHostAncestors(element) {
  const { parent } = element;
  if (!parent) return [];
  return [...(typeof parent.type === 'string' ? [parent] : []), ...listHostAncestors(parent)];
}

/** Returns true if an active `DoubleTapGuard` covers `element`. Jest has no hit testing of its own. */
export function isGuarded(element) {
  const ancestors = listHostAncestors(element);
  return screen
    .UNSAFE_queryAllByType(DoubleTapGuard)
    .some((guard) => guard.children.length > 0 && ancestors.includes(listHostAncestors(guard)[0]));
}
