import type { ReactElement } from 'react';

import { AlertsScreen } from '@/ui/alerts/alerts-screen';

export default function PatientAlertsScreen(): ReactElement {
  return <AlertsScreen audience="patient" />;
}
