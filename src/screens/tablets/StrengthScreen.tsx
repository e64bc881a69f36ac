import { useState } from 'react';
import { View } from 'react-native';

import { TABLET_COLOURS, type TabletColour } from '../../diary/model';
import { hasStrength } from '../../diary/supply/strengths';
import { assertValid, unwrapParsed } from '../../diary/validation';
import { TABLET_PAINTS } from '../../graphics/labelledTablets';
import type { AppStore } from '../../store/state';
import {
  deleteStrength,
  previewStrengthRemoval,
  saveNewStrength,
  saveTabletColour,
} from '../../store/supply/strengths';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { createStylesHook, useLocalization } from '../../ui/environment';
import { Choice } from '../../ui/inputs/chips';
import { TextField } from '../../ui/inputs/TextField';
import { Hint } from '../../ui/Text';
import { Page } from '../forms/Page';
import { useConfirmUnusualValues } from '../forms/useConfirmUnusualValues';
import { useDraft } from '../forms/useDraft';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import type { RouteProps } from '../routes';
import { useProfile } from '../state/store';
import { useAction } from '../state/useAction';
import { parseStrength } from './medicineFields';
import { describeSupplyLosses } from './supplyLosses';

type ColourProps = {
  value: TabletColour | null | undefined;
  onChange: (colour: TabletColour | null) => void;
};

function ColourChoice(choice: ColourProps) {
  const { t } = useLocalization();
  const styles = useStyles();
  const options = TABLET_COLOURS.map((value) => ({
    value,
    label: t.tabletColours[value],
    picture: <View style={[styles.swatch, { backgroundColor: TABLET_PAINTS[value].fill }]} />,
  }));
  return (
    <Choice
      label={t.strengths.colour}
      options={[...options, { value: null, label: t.strengths.noColour }]}
      {...choice}
    />
  );
}

/** Adds a strength, or with route params changes the colour of one or removes it. */
export function StrengthScreen({ route: { params: original } }: RouteProps<'Strength'>) {
  const localization = useLocalization();
  const { t, f } = localization;
  const profile = useProfile();
  const { askConfirmation } = useDialogs();
  const { confirmStrength } = useConfirmUnusualValues();
  const runAction = useAction();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { draft, updateDraft, hasUnsavedChanges } = useDraft({
    text: '',
    colour: original?.colour,
  });
  const leaveScreen = useLeaveGuard(hasUnsavedChanges);
  const typedStrength = parseStrength(draft.text) ?? 'strengthInvalid';

  async function confirmMoveToMg(): Promise<boolean> {
    if (profile.unit === 'mg' || profile.strength === null) return true;
    const message = t.strengths.moveMessage(f.formatStoredMg(profile.strength));
    return askConfirmation({ title: t.strengths.moveTitle, message }, t.strengths.move, 'main');
  }

  async function submitForm(store: AppStore) {
    const colour = draft.colour ?? null;
    if (original) {
      await saveTabletColour(store, { strength: original.strength, colour });
    } else {
      setIsSubmitted(true);
      const strength = unwrapParsed(typedStrength);
      assertValid(!hasStrength(profile, strength), 'strengthListInvalid');
      if (!(await confirmStrength(profile.drug, strength))) return null;
      if (!(await confirmMoveToMg())) return null;
      await saveNewStrength(store, { strength, colour });
    }
    leaveScreen();
    return t.common.saved;
  }

  const removeStrength = (strength: number) =>
    runAction(async (store) => {
      const losses = await previewStrengthRemoval(store, strength);
      const title = t.strengths.removeTitle(f.formatStoredMg(strength));
      const lines = [t.strengths.planStays, ...describeSupplyLosses(losses, localization)];
      if (!(await askConfirmation({ title, message: lines.join('\n') }, t.strengths.remove)))
        return null;
      await deleteStrength(store, strength);
      leaveScreen();
      return t.common.saved;
    });

  return (
    <Page
      title={original ? f.describeStrength(original.strength) : t.strengths.add}
      onSave={() => runAction(submitForm)}
    >
      {!original && (
        <TextField
          kind="number"
          label={t.strengths.field}
          hint={t.medicine.strengthHint}
          error={
            isSubmitted && typeof typedStrength === 'string'
              ? t.validationErrors[typedStrength]
              : null
          }
          value={draft.text}
          onChange={(text) => updateDraft({ text })}
        />
      )}
      <ColourChoice value={draft.colour} onChange={(colour) => updateDraft({ colour })} />
      <Hint>{t.strengths.colourHint}</Hint>
      {original && profile.strengths.length > 1 && (
        <Button
          kind="danger"
          label={t.strengths.remove}
          onPress={() => removeStrength(original.strength)}
        />
      )}
    </Page>
  );
}

const useStyles = createStylesHook((colours) => ({
  swatch: {
    width: 28,
    height: 28,
    borderRadius: 14,
    borderWidth: 1.5,
    borderColor: colours.outline,
  },
}));
