import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStylesHook, useLocalization } from '../ui/environment';
import { ProgressBar } from '../ui/indicators/ProgressBar';
import { Box } from '../ui/layout';
import { SPACE } from '../ui/theme';
import { useAppState } from './state/store';

/** A job that ends sooner would only make the bar flash. */
const SHOW_DELAY_MS = 300;

function DelayedProgressBar({ fraction }: { fraction: number }) {
  const { t } = useLocalization();
  const styles = useStyles();
  const isOpening = useAppState(({ phase }) => phase === 'opening');
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SHOW_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isVisible) return null;

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Box>
        <ProgressBar
          label={isOpening ? t.common.updatingDiary : t.common.pleaseWait}
          fraction={fraction}
        />
      </Box>
    </View>
  );
}

/** Shows the store's `progress` over any screen, and during a migration before there is one. */
export function ProgressOverlay() {
  const progress = useAppState((state) => state.progress);
  return progress !== null && <DelayedProgressBar fraction={progress} />;
}

const useStyles = createStylesHook((colours) => ({
  overlay: {
    justifyContent: 'center',
    padding: SPACE.xl,
    backgroundColor: colours.scrim,
    pointerEvents: 'none',
  },
}));
