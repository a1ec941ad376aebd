export { MainLayout as default } from '../../navigation/main-layout.tsx';

export const unstable_settings = { anchor: '(tabs)' };
