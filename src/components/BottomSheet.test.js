import { renderAsync, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { pressButton } from '../../testing/renderScreen';
import { setLanguage } from '../i18n';
import { AppProviders } from './AppProviders';
import { OverflowMenu } from './BottomSheet';

beforeEach(async () => {
  setLanguage('en');
  await renderAsync(<OverflowMenu actions={[{ title: 'Archive' }]} />, { wrapper: AppProviders });
});

test('opening a sheet closes the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('More actions');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('an open sheet hides the screen from screen readers', async () => {
  await pressButton('More actions');

  expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
});

test('a closed sheet returns the screen to screen readers', async () => {
  await pressButton('More actions');

  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'More actions' })).toBeOnTheScreen();
});
