import { useState } from 'react';

import { findNonAntagonist, searchDrugs } from '../../diary/tablets/drugs';
import { Button } from '../../ui/Button';
import { useLocalization } from '../../ui/environment';
import { ListBox } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { TextField } from '../../ui/TextField';
import { Page } from '../forms/Page';

export function DrugPicker({ onPick }: { onPick: (drug: string) => void }) {
  const { t, language } = useLocalization();
  const words = t.drugPicker;
  const [typed, setTyped] = useState('');
  const [unlisted, setUnlisted] = useState(false);
  const matches = searchDrugs(typed, language);
  const unsuited = findNonAntagonist(typed);
  const name = typed.trim();
  const proceed = (
    <Button
      kind="main"
      label={t.common.continue}
      disabled={!name || !!unsuited}
      onPress={() => onPick(name)}
    />
  );
  return (
    <Page title={t.setup.drugTitle} footer={unlisted && proceed}>
      <TextField
        label={unlisted ? words.otherName : words.search}
        autoFocus={unlisted}
        value={typed}
        onChange={setTyped}
        error={unsuited && words.notAntagonist(unsuited)}
        hint={unlisted || unsuited || matches.length > 0 ? undefined : words.noMatch}
      />
      {!unlisted && !unsuited && (
        <ListBox>
          {matches.map((drug) => (
            <LinkRow
              key={drug.name}
              label={drug.name}
              detail={
                !name || drug.name === drug.substance.name
                  ? drug.substance.brands.slice(0, 3).join(', ')
                  : drug.substance.name
              }
              onPress={() => onPick(drug.name)}
            />
          ))}
          <LinkRow label={words.other} detail={words.otherHint} onPress={() => setUnlisted(true)} />
        </ListBox>
      )}
    </Page>
  );
}
