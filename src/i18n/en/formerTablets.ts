export const formerTablets = {
  /** For doses in tablets that the patient no longer has. `short` has four letters at most. */
  formerTablets: {
    tablets: (count: number) => `former ${count > 1 ? 'tablets' : 'tablet'}`,
    short: 'old',
    explanation: 'Former tablets, of unknown strength',
  },
};
