export const formerTablets = {
  formerTablets: {
    tablets: (count: number) => `frühere ${count > 1 ? 'Tabletten' : 'Tablette'}`,
    short: 'alt',
    explanation: 'Frühere Tabletten unbekannter Stärke',
  },
};
