// Each export is the first segment of its keys: `t('library.title')`.
export { adjust } from './adjust';
export { common } from './common';
export { copyLook } from './copyLook';
export { crop } from './crop';
export { curves } from './curves';
export { editor } from './editor';
export { errors } from './errors';
export { exporting } from './exporting';
export { hsl } from './hsl';
export { importing } from './importing';
export { library } from './library';
export { looks } from './looks';
export { luts } from './luts';
export { organize } from './organize';
export { splitTone } from './splitTone';
export { tabs } from './tabs';
