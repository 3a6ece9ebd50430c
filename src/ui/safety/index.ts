export { SafetyBadge } from './safety-badge';
export { SafetyIcon } from './safety-icon';
export { useSafetyAppearance, type SafetyAppearance } from './use-safety-appearance';
