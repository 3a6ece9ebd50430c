export const alerts = {
  type: {
    safetyCommunication: 'Safety communication',
    riskMinimizationMaterial: 'Risk-minimization material',
  },
  patient: {
    subtitle: 'Safety updates about your medicines',
    emptyMessage: 'When a safety update is published for one of your medicines, it appears here.',
    advice: 'Talk to your doctor or pharmacist before you stop or change a medicine.',
  },
  professional: {
    subtitle: 'Safety updates for all medicines',
    emptyMessage:
      'Safety communications and risk-minimization materials appear here as they are published.',
  },
  emptyTitle: 'No alerts yet',
  medicationHeading: 'Alerts about this medicine',
  unread: 'Unread',
  open: 'Open document',
  updatedOn: 'Updated {{date}}',
  moreMedicines_one: '{{count}} more',
  moreMedicines_other: '{{count}} more',
  offline: 'You’re offline. Newer alerts may be missing.',
  outdated: 'We couldn’t refresh this list. Newer alerts may be missing.',
  needsNetwork: 'Connect to open this document.',
  openFailed: 'We couldn’t open this document. Please try again.',
} as const;
