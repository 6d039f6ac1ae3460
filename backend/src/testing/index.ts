export { systemClock } from '../clock';
export * from './client';
export * from './fixture';
export * from './hand-clock';
export * from './listener';
export * from './reconcile';
export * from './server-process';
export * from './storage';
export * from './test-server';
