import Plus from 'lucide-react-native/icons/plus';

import { listStrengths } from '../../diary/supply/strengths';
import { Button } from '../../ui/Button';
import { useLocalization } from '../../ui/environment';
import { ListBox, Section } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import type { Routes } from '../routes';
import { useProfile } from '../state/store';
import { StrengthRow } from '../supply/StrengthRow';

type Props = { hasUnsavedEdits: boolean; onOpen: (params: Routes['Strength']) => void };

export function StrengthList({ hasUnsavedEdits, onOpen }: Props) {
  const { t } = useLocalization();
  const profile = useProfile();
  const strengths = listStrengths(profile);
  if (hasUnsavedEdits || (profile.unit === 'tablet' && strengths.length === 0)) {
    return <Hint>{t.strengths.saveFirst}</Hint>;
  }
  return (
    <Section title={t.strengths.title}>
      <Hint>{t.strengths.hint}</Hint>
      {strengths.length > 0 && (
        <ListBox>
          {strengths.map((listed) => (
            <StrengthRow
              key={listed.strength}
              strength={listed.strength}
              detail={listed.colour ? t.tabletColours[listed.colour] : t.strengths.noColour}
              onPress={() => onOpen(listed)}
            />
          ))}
        </ListBox>
      )}
      <Button glyph={Plus} label={t.strengths.add} onPress={() => onOpen(undefined)} />
    </Section>
  );
}
