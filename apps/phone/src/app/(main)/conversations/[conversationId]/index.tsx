export { ChatScreen as default } from '../../../../features/conversation/chat-screen.tsx';
