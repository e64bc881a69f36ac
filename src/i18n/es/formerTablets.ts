export const formerTablets = {
  formerTablets: {
    tablets: (count: number): string =>
      count > 1 ? 'comprimidos anteriores' : 'comprimido anterior',
    short: 'ant.',
    explanation: 'Comprimidos anteriores, cuyos mg se desconocen',
  },
};
