import { screen } from '@testing-library/react-native';

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

export function getRadio(name: string | RegExp) {
  return screen.getByRole('radio', { name });
}

export function getHeading(name: string | RegExp) {
  return screen.getByRole('heading', { name });
}
