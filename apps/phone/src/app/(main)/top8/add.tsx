export { Top8PickerScreen as default } from '../../../features/top8-editor/top8-picker-screen.tsx';
