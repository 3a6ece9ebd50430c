export { TodayScreen as default } from '@/ui/today/today-screen';
