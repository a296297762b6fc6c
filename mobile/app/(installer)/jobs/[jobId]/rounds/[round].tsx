export { RoundScreen as default } from '@/components/qa/RoundScreen';
