export { CategoryScreen as default } from '@/components/catalogue/CategoryScreen';
export { ErrorScreen as ErrorBoundary } from '@/components/frame/ErrorScreen';
