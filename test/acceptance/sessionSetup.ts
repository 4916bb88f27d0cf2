import { screen } from '@testing-library/react-native';

import { createProduct, createSession } from '@/test/support/factories';
import { getButton, getRadio } from '@/test/support/queries';

export const EDITOR_PATH = '/sessions/new';
export const PRODUCT = createProduct();
export const SESSION = createSession({
  productId: PRODUCT.id,
  effectIds: ['less-pain'],
  notes: 'Knee',
});
export const JOURNAL = { products: [PRODUCT], sessions: [SESSION] };

export const getCheckbox = (name: string) => screen.getByRole('checkbox', { name });

export async function completeAndSave(user) {
  await user.press(getCheckbox('Anxiety'));
  await user.press(getRadio('A lot'));
  await user.press(getButton('Save session'));
}
