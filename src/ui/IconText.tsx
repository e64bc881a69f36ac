import { useEnvironment } from './environment';
import type { Glyph } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './layout';
import { Text } from './Text';

/** A sentence of explanation beside an icon tile. */
export function IconText({ glyph, children }: { glyph: Glyph; children: string }) {
  const { largeText } = useEnvironment();
  return (
    <Row gap="m" style={{ alignItems: 'flex-start' }}>
      {!largeText && <IconTile glyph={glyph} />}
      <Text fills colour="soft">
        {children}
      </Text>
    </Row>
  );
}
