import { generateIcons } from './icons/generateIcons';
import { generateLooks } from './looks/generateLooks';

void Promise.all([generateIcons(), generateLooks('assets')]);
