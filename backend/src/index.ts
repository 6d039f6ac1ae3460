export type { Clock } from './clock';
export { startServer, type RunningServer, type ServerOptions } from './server';
export { readSettings, type Settings } from './settings';
