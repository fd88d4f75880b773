import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';

import { AppProviders } from '../src/components/AppProviders';
import { setLanguage } from '../src/i18n';
import { Stack } from '../src/navigation/Stack';
import { updateClock } from '../src/store/clockStore';
import { clearFeedback } from '../src/store/feedbackStore';

/** Renders `component` in the app's providers, above the real stores. Call `signInOffline` first. */
export async function renderScreen(component, { params, routes } = {}) {
  const navigationRef = createNavigationContainerRef();
  setLanguage('en');
  updateClock();
  clearFeedback();
  await renderAsync(
    <AppProviders>
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: 'Subject', params }] }}
      >
        <Stack routes={{ Subject: component, ...routes }} />
      </NavigationContainer>
    </AppProviders>,
  );
  return { navigationRef };
}

export function typeText(label, text) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Presses the topmost button named `name`. */
export function pressButton(name) {
  return act(async () => {
    fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  });
}
