export { exportWebApp as setup } from './web-export.ts';
