import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../ui/Button';
import { useLocalization } from '../ui/environment';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const words = useLocalization().t.failures;
  return (
    <Screen
      title={words.crashTitle}
      footer={<Button kind="main" label={words.crashWayBack} onPress={resetErrorBoundary} />}
    >
      <Notice message={words.crash} />
    </Screen>
  );
}
