import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';

import { Button, IconButton } from '../../ui/Button';
import { useShowDialog } from '../../ui/dialogs/DialogHost';
import { DialogBody } from '../../ui/dialogs/dialogs';
import { useEnvironment, useLocalization } from '../../ui/environment';
import { StateBadge, StateMark } from '../../ui/indicators/StateMark';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useTileStyles } from './CalendarCell';

const SWATCH_SIZE = 36;

function Legend() {
  const { t } = useLocalization();
  const tiles = useTileStyles();
  const items = [
    ['taken', t.states.taken, tiles.taken],
    ['differentAmount', t.states.differentAmount, tiles.taken],
    [null, t.states.planned, tiles.planned],
    ['missed', t.common.labelled(t.states.missed, t.states.notConfirmed), tiles.missed],
    ['notTaken', t.states.notTaken, tiles.notTaken],
    [null, t.report.legend.skip, tiles.skip],
    ['reading', t.inrEditor.title, null],
    ['appointment', t.check.title, null],
    ['note', t.notes.editorTitle, null],
  ] as const;
  return (
    <Column>
      {items.map(([mark, label, tileStyle]) => (
        <Row key={label} gap="m">
          <View style={[tiles.tile, tileStyle, { width: SWATCH_SIZE, height: SWATCH_SIZE }]}>
            {mark && (tileStyle ? <StateBadge state={mark} top={0} /> : <StateMark state={mark} />)}
          </View>
          <Text fills>{label}</Text>
        </Row>
      ))}
    </Column>
  );
}

export function LegendButton() {
  const title = useLocalization().t.calendar.legend;
  const showDialog = useShowDialog();
  const showLegend = () =>
    showDialog(title, (close) => (
      <DialogBody title={title} onCancel={() => close(null)}>
        <Legend />
      </DialogBody>
    ));
  const Control = useEnvironment().largeText ? IconButton : Button;
  return (
    // The margins keep the title at the same height as on the other tabs.
    <View style={{ marginVertical: -SPACE.s, marginHorizontal: -SPACE.m }}>
      <Control kind="plain" glyph={Info} label={title} onPress={showLegend} />
    </View>
  );
}
