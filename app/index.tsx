export { ErrorScreen as ErrorBoundary } from '@/components/frame/ErrorScreen';
export { HomeScreen as default } from '@/components/home/HomeScreen';
