export { Screen as default } from '@/ui/components';
