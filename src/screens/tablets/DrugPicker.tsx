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
import { TextField } from '../../ui/inputs/TextField';
import { ListBox, Section } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { Page } from '../forms/Page';

const SHOWN_BRAND_COUNT = 3;

export function DrugPicker({ onPick }: { onPick: (drug: string) => void }) {
  const { t, language } = useLocalization();
  const messages = t.drugPicker;
  const [searchText, setSearchText] = useState('');
  const [isUnlisted, setIsUnlisted] = useState(false);
  const matches = searchDrugs(searchText, language);
  const nonAntagonist = findNonAntagonist(searchText);
  const name = searchText.trim();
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

  const continueButton = (
    <Button
      kind="main"
      label={t.common.continue}
      disabled={!name || !!nonAntagonist}
      onPress={() => onPick(name)}
    />
  );
  return (
    <Page title={t.setup.drugTitle} footer={isUnlisted && continueButton}>
      <TextField
        label={isUnlisted ? messages.otherName : messages.search}
        autoFocus={isUnlisted}
        value={searchText}
        onChange={setSearchText}
        error={nonAntagonist && messages.notAntagonist(nonAntagonist)}
        hint={isUnlisted || nonAntagonist || matches.length > 0 ? undefined : messages.noMatch}
      />
      {!isUnlisted && !nonAntagonist && (
        <>
          <ListBox>
            {matches.filter((drug) => !historicalDrugs.includes(drug)).map(renderDrugRow)}
            <LinkRow
              label={messages.other}
              detail={messages.otherHint}
              onPress={() => setIsUnlisted(true)}
            />
          </ListBox>
          {historicalDrugs.length > 0 && (
            <Section title={messages.historical}>
              <ListBox>{historicalDrugs.map(renderDrugRow)}</ListBox>
            </Section>
          )}
        </>
      )}
    </Page>
  );
}
