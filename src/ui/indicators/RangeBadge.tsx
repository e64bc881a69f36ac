import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';

import type { RangePosition } from '../../diary/inr/reading';
import { createStylesHook, useLocalization } from '../environment';
import { Icon } from '../Icon';
import { Row } from '../layout';
import { Text } from '../Text';
import { RADIUS, SPACE } from '../theme';

const GLYPHS = { in: Check, high: ArrowUp, low: ArrowDown };

export function RangeBadge({ position }: { position: RangePosition }) {
  const styles = useStyles();
  const { t } = useLocalization();
  const colour = position === 'in' ? 'accent' : 'attention';
  return (
    <Row gap="xs" style={[styles.badge, styles[colour]]}>
      <Icon glyph={GLYPHS[position]} colour={colour} size={16} />
      <Text variant="caption" colour={colour}>
        {t.inr.badge[position]}
      </Text>
    </Row>
  );
}

const useStyles = createStylesHook((colours) => ({
  badge: { paddingHorizontal: 10, paddingVertical: SPACE.xs, borderRadius: RADIUS },
  accent: { backgroundColor: colours.accentTint },
  attention: { backgroundColor: colours.attentionTint },
}));
