export { CrashView as ErrorBoundary } from '@/components/root/CrashView';
export { RootNavigator as default } from '@/components/root/RootNavigator';
