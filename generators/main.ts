import { generateBundledAssets } from './generateBundledAssets';
import { generateIcons } from './icons/generateIcons';
import { generateLicenses } from './licenses/generateLicenses';

void Promise.all([generateIcons(), generateBundledAssets('assets'), generateLicenses('assets')]);
