export { TabsLayout as default } from '../../../navigation/tabs-layout.tsx';

export const unstable_settings = { anchor: '(discover)' };
