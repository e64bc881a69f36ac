import { AMOUNT_SCALE, FRACTION_GLYPHS, type Measure } from '../diary/amounts/amount';
import type { ShownAmount, ShownMeasure } from '../diary/amounts/shownAmount';
import { formatInrValue } from '../diary/inr/reading';
import type { Inr, Medicine, Profile, TargetRange } from '../diary/model';
import type { WeeklyTotal } from '../diary/plan/schedule';
import type { Catalogue } from './en';

type NamedMedicine = Pick<Medicine, 'drug' | 'strength'> & Partial<Pick<Profile, 'strengths'>>;

export const getDecimalSeparator = (tag: string) =>
  new Intl.NumberFormat(tag).format(0.5).includes(',') ? ',' : '.';

export function amountFormats(separator: string, t: Catalogue) {
  // Intl.NumberFormat would round, and a stored value must read exactly.
  const localised = (digits: string) => digits.replace('.', separator);
  const number = (value: number) => localised(String(value));
  const mg = (value: number) => `${number(value)}\u00a0${t.amounts.mg}`;

  function figure({ value, unit }: Measure): string {
    const glyph = unit === 'tablet' && FRACTION_GLYPHS[(value % 1) * 8];
    return glyph ? `${Math.floor(value) || ''}${glyph}` : number(value);
  }

  function unitWord({ value, unit, isFormerTablets }: ShownMeasure): string {
    if (unit === 'mg') return t.amounts.mg;
    return isFormerTablets ? t.formerTablets.tablets(value) : t.amounts.tablets(value);
  }

  /** For totals and limits, where 0 is a number and not Skip. */
  const measure = (shown: ShownMeasure) =>
    shown.unit === 'mg' ? mg(shown.value) : `${figure(shown)} ${unitWord(shown)}`;

  function spokenMeasure({ value, unit, isFormerTablets }: ShownMeasure): string {
    if (unit === 'mg') return t.amounts.spokenMg(number(value), value);
    const quarters = (value % 1) * 4;
    const count =
      quarters === 1 || quarters === 2 || quarters === 3
        ? t.amounts.spokenFraction(Math.floor(value), quarters)
        : `${number(value)} ${t.amounts.tablets(value)}`;
    return isFormerTablets ? `${count} (${t.formerTablets.tablets(2)})` : count;
  }

  const worded =
    (word: (shown: ShownMeasure) => string) => (shown: ShownMeasure & { outdated?: boolean }) => {
      if (shown.outdated) return t.amounts.outdated;
      return shown.value === 0 ? t.states.skip : word(shown);
    };

  /** The line beneath an amount, if it needs one. */
  function amountDetail(shown: ShownAmount): string | null {
    const { formerTablets } = shown;
    if (shown.outdated) return t.amounts.outdatedWhy;
    if (shown.value === 0) return null;
    const count = formerTablets && measure({ value: formerTablets.count, unit: 'tablet' });
    const parts = [
      shown.formerDrug,
      shown.mg !== null && mg(shown.mg),
      count && t.amounts.tabletsOf(count, mg(formerTablets.strengthMg)),
    ];
    return parts.filter(Boolean).join(', ') || null;
  }

  function medicine({ drug, strength, strengths = [] }: NamedMedicine): string {
    if (strength === null) return drug;
    const values = strengths.length > 1 ? strengths.map((listed) => listed.strength) : [strength];
    const texts = values.map((value) => mg(value / AMOUNT_SCALE));
    return t.amounts.drugWithStrength(drug, texts.join(' / '));
  }

  const inrValue = (value: number) => localised(formatInrValue(value));

  return {
    number,
    mg,
    figure,
    unitWord,
    measure,
    amount: worded(measure),
    spokenAmount: worded(spokenMeasure),
    amountDetail,
    describeWeeklyTotal: (total: WeeklyTotal) =>
      t.scheduleEditor[total.isAverage ? 'averageWeeklyTotal' : 'weeklyTotal'](measure(total)),
    medicine,
    /** A dose in mg is not tied to one strength once the patient has listed their strengths. */
    describeDoseMedicine: (planned: Medicine, { strengths = [] }: NamedMedicine) =>
      planned.unit === 'mg' && strengths.length > 0 ? planned.drug : medicine(planned),
    inrValue,
    inr: ({ value, sign }: Inr) => `${sign ?? ''}${inrValue(value)}`,
    range: (range: TargetRange) => `${inrValue(range.targetLow)}–${inrValue(range.targetHigh)}`,
  };
}

export type AmountFormats = ReturnType<typeof amountFormats>;
