import { getEndMs } from '../composition';
import type { Clip, EditChanges, EditStack } from '../editStack/editStack';
