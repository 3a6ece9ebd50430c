export { AppStack as default } from '@/ui/navigation/app-stack';

export const unstable_settings = { anchor: 'welcome' };
