export * from './databases';
export * from './test-server';
