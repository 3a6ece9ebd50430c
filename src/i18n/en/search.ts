export const search = {
  subtitle: 'Medicines and their safety',
  filterLabel: 'Search by',
  filter: { all: 'All', substance: 'Substance', tradeName: 'Trade name' },
  promptTitle: 'Look up a medicine',
  prompt: 'Type at least 2 characters, in Arabic or English.',
  resultCount_one: '{{count}} result',
  resultCount_other: '{{count}} results',
  noResults: 'No medicine matches',
  noResultsHint: 'Check the spelling, or try the active substance or another trade name.',
  searchAllNames: 'Search all names',
  recent: 'Recently viewed',
  recentOffline: 'You can still open recently viewed medicines.',
} as const;
