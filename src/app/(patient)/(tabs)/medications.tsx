export { MedicationListScreen as default } from '@/ui/medications/medication-list-screen';
