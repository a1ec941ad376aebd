export { Top8PickerScreen as default } from '../../../features/top8/top8-picker-screen.tsx';
