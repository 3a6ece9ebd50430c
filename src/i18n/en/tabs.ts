export const tabs = {
  today: 'Today',
  medications: 'Medications',
  profile: 'Profile',
  alerts: 'Alerts',
  more: 'More',
  search: 'Search',
  patients: 'Patients',
  screen: 'Screen',
} as const;
