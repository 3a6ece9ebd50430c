export { SignedInStack as default } from '@/ui/navigation/signed-in-stack';

export const unstable_settings = { anchor: '(tabs)' };
