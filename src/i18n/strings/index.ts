// Each export is the first segment of its keys: `t('library.title')`.
export { adjust } from './adjust';
export { common } from './common';
export { editor } from './editor';
export { errors } from './errors';
export { exporting } from './exporting';
export { importing } from './importing';
export { info } from './info';
export { library } from './library';
export { looks } from './looks';
export { luts } from './luts';
export { raw } from './raw';
export { tabs } from './tabs';
export { usbCamera } from './usbCamera';
