export * from './auth';
export * from './errors';
export * from './me';
export * from './rates';
export * from './entitlement';
export * from './records';
export * from './summaries';
export * from './sync';
