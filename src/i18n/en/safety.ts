export const safety = {
  notice: 'Colors rank safety information. They are not a diagnosis or a prescribing decision.',
  connectToCheck: 'Connect to check safety.',
  state: {
    red: 'Possible raised risk',
    orange: 'Monitor closely',
    grey: 'Not assessed',
    partial: 'Partly checked',
    green: 'No concern found',
  },
} as const;
