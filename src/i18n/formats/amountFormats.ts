import { AMOUNT_SCALE, FRACTION_GLYPHS, type Measure } from '../../diary/amounts/amount';
import type { ShownAmount, ShownMeasure } from '../../diary/amounts/shownAmount';
import { serializeInrValue } from '../../diary/inr/reading';
import type { Inr, Medicine, Profile, TargetRange } from '../../diary/model';
import type { WeeklyTotal } from '../../diary/plan/schedule';
import type { Catalogue } from '../en';

type NamedMedicine = Pick<Medicine, 'drug' | 'strength'> & Partial<Pick<Profile, 'strengths'>>;

export const getDecimalSeparator = (tag: string) =>
  new Intl.NumberFormat(tag).format(0.5).includes(',') ? ',' : '.';

export function createAmountFormats(separator: string, t: Catalogue) {
  // Intl.NumberFormat would round, and a stored value must read exactly.
  const localizeSeparator = (digits: string) => digits.replace('.', separator);
  const formatNumber = (value: number) => localizeSeparator(String(value));
  const formatMg = (value: number) => `${formatNumber(value)}\u00a0${t.amounts.mg}`;

  function formatFigure({ value, unit }: Measure): string {
    const glyph = unit === 'tablet' && FRACTION_GLYPHS[(value % 1) * 8];
    return glyph ? `${Math.floor(value) || ''}${glyph}` : formatNumber(value);
  }

  function formatUnit({ value, unit, isFormerTablets }: ShownMeasure): string {
    if (unit === 'mg') return t.amounts.mg;
    return isFormerTablets ? t.formerTablets.tablets(value) : t.amounts.tablets(value);
  }

  /** For totals and limits, where 0 is a number and not Skip. */
  const formatMeasure = (shown: ShownMeasure) =>
    shown.unit === 'mg' ? formatMg(shown.value) : `${formatFigure(shown)} ${formatUnit(shown)}`;

  function formatSpokenMeasure({ value, unit, isFormerTablets }: ShownMeasure): string {
    if (unit === 'mg') return t.amounts.spokenMg(formatNumber(value), value);
    const quarters = (value % 1) * 4;
    const count =
      quarters === 1 || quarters === 2 || quarters === 3
        ? t.amounts.spokenFraction(Math.floor(value), quarters)
        : `${formatNumber(value)} ${t.amounts.tablets(value)}`;
    return isFormerTablets ? `${count} (${t.formerTablets.tablets(2)})` : count;
  }

  const createAmountFormatter =
    (formatShown: (shown: ShownMeasure) => string) =>
    (shown: ShownMeasure & { outdated?: boolean }) => {
      if (shown.outdated) return t.amounts.outdated;
      return shown.value === 0 ? t.states.skip : formatShown(shown);
    };

  /** The line beneath an amount, if it needs one. */
  function formatAmountDetail(shown: ShownAmount): string | null {
    const { formerTablets } = shown;
    if (shown.outdated) return t.amounts.outdatedWhy;
    if (shown.value === 0) return null;
    const count = formerTablets && formatMeasure({ value: formerTablets.count, unit: 'tablet' });
    const parts = [
      shown.formerDrug,
      shown.mg !== null && formatMg(shown.mg),
      count && t.amounts.tabletsOf(count, formatMg(formerTablets.strengthMg)),
    ];
    return parts.filter(Boolean).join(', ') || null;
  }

  function formatMedicine({ drug, strength, strengths = [] }: NamedMedicine): string {
    if (strength === null) return drug;
    const values = strengths.length > 1 ? strengths.map((listed) => listed.strength) : [strength];
    const texts = values.map((value) => formatMg(value / AMOUNT_SCALE));
    return t.amounts.drugWithStrength(drug, texts.join(' / '));
  }

  const formatInrValue = (value: number) => localizeSeparator(serializeInrValue(value));

  return {
    formatNumber,
    formatMg,
    formatFigure,
    formatUnit,
    formatMeasure,
    formatAmount: createAmountFormatter(formatMeasure),
    formatSpokenAmount: createAmountFormatter(formatSpokenMeasure),
    formatAmountDetail,
    describeWeeklyTotal: (total: WeeklyTotal) =>
      t.scheduleEditor[total.isAverage ? 'averageWeeklyTotal' : 'weeklyTotal'](
        formatMeasure(total),
      ),
    formatMedicine,
    /** A dose in mg is not tied to one strength once the patient has listed their strengths. */
    describeDoseMedicine: (planned: Medicine, { strengths = [] }: NamedMedicine) =>
      planned.unit === 'mg' && strengths.length > 0 ? planned.drug : formatMedicine(planned),
    formatInrValue,
    formatInr: ({ value, sign }: Inr) => `${sign ?? ''}${formatInrValue(value)}`,
    formatRange: (range: TargetRange) =>
      `${formatInrValue(range.targetLow)}–${formatInrValue(range.targetHigh)}`,
  };
}

export type AmountFormats = ReturnType<typeof createAmountFormats>;
