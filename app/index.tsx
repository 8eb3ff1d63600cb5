export { CalculatorView as default } from '@/components/calculator/CalculatorView';
