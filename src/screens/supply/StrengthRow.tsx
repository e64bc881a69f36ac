import { getTabletColour } from '../../diary/supply/strengths';
import { useLocalization } from '../../ui/environment';
import { Tablets } from '../../ui/indicators/Tablets';
import { LinkRow } from '../../ui/rows';
import { useProfile } from '../state/store';

type Props = { strength: number | null; detail: string; onPress: () => unknown };

export function StrengthRow({ strength, ...row }: Props) {
  const { f } = useLocalization();
  const colour = getTabletColour(useProfile(), strength);
  return (
    <LinkRow
      picture={<Tablets count={1} colour={colour} zoom={0.75} />}
      label={f.describeStrength(strength)}
      {...row}
    />
  );
}
