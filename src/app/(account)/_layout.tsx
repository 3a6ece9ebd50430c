export { SignedInStack as default } from '@/ui/navigation/signed-in-stack';
