export { ErrorBoundary } from '../screens/root/ErrorBoundary';
export { RootLayout as default } from '../screens/root/RootLayout';
