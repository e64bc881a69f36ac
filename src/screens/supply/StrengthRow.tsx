import { AMOUNT_SCALE } from '../../diary/amounts/amount';
import { useLocalization } from '../../ui/environment';
import { LinkRow } from '../../ui/rows';
import { LabelledTablets } from './LabelledTablets';

export const StrengthIcon = ({ strength }: { strength: number }) => (
  <LabelledTablets parts={[{ strength, count: AMOUNT_SCALE }]} size={48} />
);

type Props = { strength: number | null; detail: string; onPress: () => unknown };

export function StrengthRow({ strength, ...row }: Props) {
  const { f } = useLocalization();
  return (
    <LinkRow
      picture={strength !== null && <StrengthIcon strength={strength} />}
      label={f.describeStrength(strength)}
      {...row}
    />
  );
}
