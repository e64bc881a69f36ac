import { render } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createEnglishLocalization } from '../../../src/i18n/localization';
import { DialogHost } from '../../../src/ui/dialogs/DialogHost';
import { EnvironmentProvider } from '../../../src/ui/environment';

export const device = { doubleTapTimeoutMs: 0, moveAccessibilityFocus: jest.fn() };

const localization = createEnglishLocalization({
  region: 'GB',
  uses24Hours: true,
  firstWeekday: 1,
});

export const renderWithProviders = (element) =>
  render(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
      <EnvironmentProvider device={device} localization={localization} textScale={1}>
        <DialogHost>{element}</DialogHost>
      </EnvironmentProvider>
    </SafeAreaInsetsContext>,
  );
