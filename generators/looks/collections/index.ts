import type { LookCollection } from '../LookDefinition';
import { cinematic } from './cinematic';
import { coastal } from './coastal';
import { experimental } from './experimental';
import { film } from './film';
import { food } from './food';
import { golden } from './golden';
import { instant } from './instant';
import { monochrome } from './monochrome';
import { moody } from './moody';
import { nature } from './nature';
import { night } from './night';
import { pastel } from './pastel';
import { portrait } from './portrait';
import { travel } from './travel';
import { urban } from './urban';
import { vintage } from './vintage';

/** In the order of the picker. */
export const LOOK_COLLECTIONS: LookCollection[] = [
  film,
  cinematic,
  moody,
  travel,
  portrait,
  monochrome,
  vintage,
  instant,
  golden,
  urban,
  night,
  nature,
  coastal,
  food,
  pastel,
  experimental,
];
