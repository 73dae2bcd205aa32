// Each export is the first segment of its keys: `t('library.title')`.
export { account } from './account';
export { adjust } from './adjust';
export { assets } from './assets';
export { common } from './common';
export { editor } from './editor';
export { errors } from './errors';
export { exporting } from './exporting';
export { importing } from './importing';
export { library } from './library';
export { looks } from './looks';
export { luts } from './luts';
export { paywall } from './paywall';
export { serverErrors } from './serverErrors';
export { settings } from './settings';
export { tabs } from './tabs';
