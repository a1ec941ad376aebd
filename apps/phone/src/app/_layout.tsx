export { RenderErrorScreen as ErrorBoundary } from '../navigation/render-error-screen.tsx';
export { RootLayout as default } from '../navigation/root-layout.tsx';
