import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { MD3LightTheme, PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { COLORS, TONES } from '../constants/theme';
import { useIsModalOpen } from '../hooks/useModal';
import { FeedbackHost } from './FeedbackHost';
import { Icon } from './Icon';
import { Column } from './Layout';

const PAPER_THEME = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: TONES.primary.color,
    backdrop: COLORS.backdrop,
    inverseSurface: COLORS.text,
    inverseOnSurface: COLORS.onSolid,
    inversePrimary: COLORS.snackbarAction,
  },
};
const PAPER_SETTINGS = { icon: Icon };

/** Paper's modals are ordinary views, so a screen reader would also reach the screen below one. */
function ScreenContainer({ children }) {
  const isModalOpen = useIsModalOpen();
  return (
    <Column
      isExpanded
      collapsable={false}
      accessibilityElementsHidden={isModalOpen}
      importantForAccessibility={isModalOpen ? 'no-hide-descendants' : 'auto'}
    >
      {children}
    </Column>
  );
}

/** An `overlay` element covers the screens, dialogs and sheets, which stay mounted below it. */
export function AppProviders({ overlay, children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <Column isExpanded collapsable={false} aria-hidden={Boolean(overlay)}>
            <PaperProvider theme={PAPER_THEME} settings={PAPER_SETTINGS}>
              <ScreenContainer>{children}</ScreenContainer>
              <FeedbackHost />
            </PaperProvider>
          </Column>
          {overlay && <View style={StyleSheet.absoluteFill}>{overlay}</View>}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
