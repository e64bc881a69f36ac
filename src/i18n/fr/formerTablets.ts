export const formerTablets = {
  formerTablets: {
    tablets: (count: number): string => (count < 2 ? 'ancien comprimé' : 'anciens comprimés'),
    short: 'anc.',
    explanation: 'Anciens comprimés, de dosage inconnu',
  },
};
