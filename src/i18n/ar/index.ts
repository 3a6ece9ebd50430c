import { common } from './common';
import { language } from './language';
import { safety } from './safety';
import { validation } from './validation';
import { welcome } from './welcome';

export const ar = {
  common,
  language,
  safety,
  validation,
  welcome,
};
