export { NotFoundView as default } from '@/components/root/NotFoundView';
