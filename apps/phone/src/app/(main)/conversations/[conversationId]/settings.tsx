export { ChatSettingsScreen as default } from '../../../../features/chat/chat-settings-screen.tsx';
