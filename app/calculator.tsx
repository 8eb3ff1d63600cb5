export { CalculatorLink as default } from '@/components/root/CalculatorLink';
