import { useState } from 'react';

import {
  type DrugName,
  findNonAntagonist,
  getLocalName,
  listBrands,
  searchDrugs,
} from '../../diary/tablets/drugs';
import { Button } from '../../ui/Button';
import { useLocalization } from '../../ui/environment';
import { ListBox, Section } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { TextField } from '../../ui/TextField';
import { Page } from '../forms/Page';

const SHOWN_BRAND_COUNT = 3;

export function DrugPicker({ onPick }: { onPick: (drug: string) => void }) {
  const { t, language } = useLocalization();
  const words = t.drugPicker;
  const [typed, setTyped] = useState('');
  const [unlisted, setUnlisted] = useState(false);
  const matches = searchDrugs(typed, language);
  const unsuited = findNonAntagonist(typed);
  const name = typed.trim();
  const historicalDrugs = name ? [] : matches.filter(({ substance }) => substance.isHistorical);

  function renderDrugRow({ name, substance }: DrugName) {
    const localName = getLocalName(substance, language);
    const brands = listBrands(substance, language).slice(0, SHOWN_BRAND_COUNT).join(', ');
    return (
      <LinkRow
        key={name}
        label={name}
        detail={name === localName ? brands : localName}
        onPress={() => onPick(name)}
      />
    );
  }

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
        <>
          <ListBox>
            {matches.filter((drug) => !historicalDrugs.includes(drug)).map(renderDrugRow)}
            <LinkRow
              label={words.other}
              detail={words.otherHint}
              onPress={() => setUnlisted(true)}
            />
          </ListBox>
          {historicalDrugs.length > 0 && (
            <Section title={words.historical}>
              <ListBox>{historicalDrugs.map(renderDrugRow)}</ListBox>
            </Section>
          )}
        </>
      )}
    </Page>
  );
}
