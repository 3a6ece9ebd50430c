import type { ReactElement } from 'react';

import { AlertsScreen } from '@/ui/alerts/alerts-screen';

export default function ProfessionalAlertsScreen(): ReactElement {
  return <AlertsScreen audience="professional" />;
}
