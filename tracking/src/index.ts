export { renderTrackingPage } from './document';
