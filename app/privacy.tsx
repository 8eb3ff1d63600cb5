export { PrivacyView as default } from '@/components/privacy/PrivacyView';
