import { DAYS_PER_WEEK } from '../../diary/plan/schedule';
import type { Day } from '../../diary/time/day';
import { Button } from '../../ui/Button';
import { useShowDialog } from '../../ui/dialogs/DialogHost';
import { DialogBody } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import { Key, KeyGrid } from '../../ui/inputs/Keypad';
import { Text } from '../../ui/Text';

/** A longer run of dated amounts is entered day by day. */
const DAY_COUNTS = Array.from({ length: DAYS_PER_WEEK }, (_, index) => index + 1);

type Props = { startDate: Day; dayCount: number; onChange: (dayCount: number) => void };

/** Asks how many days from `startDate` have their own amounts before the pattern begins. */
export function FirstDaysButton({ startDate, dayCount, onChange }: Props) {
  const { t, f } = useLocalization();
  const messages = t.scheduleEntry.firstDays;
  const showDialog = useShowDialog();

  async function chooseDayCount() {
    const choice = await showDialog<number>(messages.question, (close) => (
      <DialogBody
        title={messages.question}
        onCancel={() => close(null)}
        buttons={<Button label={messages.none} onPress={() => close(0)} />}
      >
        <Text>{t.common.labelled(t.common.firstDay, f.formatDay(startDate, 'long'))}</Text>
        <KeyGrid columnCount={4}>
          {DAY_COUNTS.map((count) => (
            <Key key={count} label={String(count)} onPress={() => close(count)}>
              <Text variant="title">{String(count)}</Text>
            </Key>
          ))}
        </KeyGrid>
      </DialogBody>
    ));
    if (choice !== null) onChange(choice);
  }

  return <Button label={dayCount > 0 ? messages.change : messages.add} onPress={chooseDayCount} />;
}
