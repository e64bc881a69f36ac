export const formerTablets = {
  formerTablets: {
    tablets: (count: number): string =>
      count > 1 ? 'compresse precedenti' : 'compressa precedente',
    short: 'prec',
    explanation: 'Compresse precedenti, di dosaggio sconosciuto',
  },
};
