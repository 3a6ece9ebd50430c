export { PatientListScreen as default } from '@/ui/patients/patient-list-screen';
