import { useTranslation } from 'react-i18next';

import type { AlertState } from '@/models/alert-state';
import type { IconName } from '@/ui/components/content/icon';
import { colors } from '@/ui/tokens';

import { useHasSafetyNotice } from './safety-notice-scope';

export interface SafetyAppearance {
  label: string;
  icon: IconName;
  iconColor: string;
  textColor: string;
  backgroundColor: string;
  borderColor: string;
}

// These colors are not tokens, so that the only way to them is the hook that checks the notice.
const appearances: Record<AlertState, Omit<SafetyAppearance, 'label'>> = {
  red: {
    icon: 'alert-circle',
    iconColor: '#D1342A',
    textColor: '#B3261E',
    backgroundColor: '#FCE8E6',
    borderColor: '#FCE8E6',
  },
  orange: {
    icon: 'warning',
    iconColor: '#C96A00',
    textColor: '#9A4E00',
    backgroundColor: '#FFEED9',
    borderColor: '#FFEED9',
  },
  grey: {
    icon: 'help-circle',
    iconColor: '#80848C',
    textColor: '#5C5F66',
    backgroundColor: '#ECEDEF',
    borderColor: '#ECEDEF',
  },
  partial: {
    icon: 'contrast-outline',
    iconColor: '#2E8B5B',
    textColor: '#226B45',
    backgroundColor: colors.transparent,
    borderColor: '#9CC9B0',
  },
  green: {
    icon: 'checkmark-circle',
    iconColor: '#2E8B5B',
    textColor: '#226B45',
    backgroundColor: '#E3F2EA',
    borderColor: '#E3F2EA',
  },
};

/** Returns the colors, icon and label of `state`. Throws where the standing notice is not shown. */
export function useSafetyAppearance(state: AlertState): SafetyAppearance {
  const { t } = useTranslation();
  if (!useHasSafetyNotice()) {
    throw new Error('A safety color requires hasSafetyNotice on the nearest Screen or Sheet.');
  }
  return { ...appearances[state], label: t(`safety.state.${state}`) };
}
