export { ChatSettingsScreen as default } from '../../../../features/conversation/chat-settings-screen.tsx';
