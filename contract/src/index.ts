export * from './assets';
export * from './auth';
export * from './billing';
export * from './endpoint';
export * from './errors';
export * from './health';
export * from './music';
export * from './user';
