export const formerTablets = {
  formerTablets: {
    tablets: (count: number) => `vorige ${count < 2 ? 'tablet' : 'tabletten'}`,
    short: 'oud',
    explanation: 'Vorige tabletten, van onbekende sterkte',
  },
};
