export { HistoryView as default } from '@/components/history/HistoryView';
