import { account } from './account';
import { alerts } from './alerts';
import { auth } from './auth';
import { common } from './common';
import { errors } from './errors';
import { findings } from './findings';
import { history } from './history';
import { language } from './language';
import { medicationForm } from './medication-form';
import { medications } from './medications';
import { more } from './more';
import { patients } from './patients';
import { prescriptions } from './prescriptions';
import { products } from './products';
import { profile } from './profile';
import { reminders } from './reminders';
import { reports } from './reports';
import { safety } from './safety';
import { screening } from './screening';
import { search } from './search';
import { sharing } from './sharing';
import { sync } from './sync';
import { tabs } from './tabs';
import { today } from './today';
import { validation } from './validation';
import { welcome } from './welcome';

export const ar = {
  account,
  alerts,
  auth,
  common,
  errors,
  findings,
  history,
  language,
  medicationForm,
  medications,
  more,
  patients,
  prescriptions,
  products,
  profile,
  reminders,
  reports,
  safety,
  screening,
  search,
  sharing,
  sync,
  tabs,
  today,
  validation,
  welcome,
};
