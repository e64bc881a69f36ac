import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';

import type { Day } from '../../diary/time/day';
import { readMissed, saveDoseOutcomes } from '../../store/intake/intakes';
import { Button, ButtonRow } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useLocalization } from '../../ui/environment';
import { ListBox } from '../../ui/layout';
import { CheckRow } from '../../ui/rows';
import { Hint } from '../../ui/Text';
import { Page } from '../forms/Page';
import { useProfile, useToday } from '../state/store';
import { useAction } from '../state/useAction';
import { useQuery } from '../state/useQuery';

export function UnconfirmedScreen() {
  const { t, f } = useLocalization();
  const words = t.unconfirmed;
  const profile = useProfile();
  const today = useToday();
  const run = useAction();
  const { data: missed, failure } = useQuery(readMissed, undefined);
  const [chosen, setChosen] = useState<Day[]>([]);
  if (!missed?.length) {
    return (
      <Page title={words.title}>
        {missed ? <EmptyState glyph={CalendarCheck} title={words.empty} /> : failure}
      </Page>
    );
  }

  const mark = (outcome: 'taken' | 'notTaken') =>
    run(async (store) => {
      await saveDoseOutcomes(store, chosen, outcome);
      setChosen([]);
      return t.common.saved;
    });
  const disabled = chosen.length === 0;
  const footer = (
    <ButtonRow>
      <Button
        grows
        disabled={disabled}
        label={t.confirming.markTaken}
        onPress={() => mark('taken')}
      />
      <Button
        grows
        disabled={disabled}
        label={words.markNotTaken}
        onPress={() => mark('notTaken')}
      />
    </ButtonRow>
  );
  return (
    <Page title={words.title} footer={footer}>
      <Hint>{words.intro}</Hint>
      <ListBox>
        <CheckRow
          label={words.all}
          value={chosen.length === missed.length}
          onChange={(all) => setChosen(all ? missed.map(({ date }) => date) : [])}
        />
        {missed.map((dose) => (
          <CheckRow
            key={dose.date}
            label={f.day(dose.date, 'full')}
            detail={f.doseAmount(dose, profile, today)}
            value={chosen.includes(dose.date)}
            onChange={(on) =>
              setChosen(on ? [...chosen, dose.date] : chosen.filter((day) => day !== dose.date))
            }
          />
        ))}
      </ListBox>
    </Page>
  );
}
