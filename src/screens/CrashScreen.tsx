import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../ui/Button';
import { useLocalization } from '../ui/environment';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const messages = useLocalization().t.failures;
  return (
    <Screen
      title={messages.crashTitle}
      footer={<Button kind="main" label={messages.crashWayBack} onPress={resetErrorBoundary} />}
    >
      <Notice message={messages.crash} />
    </Screen>
  );
}
