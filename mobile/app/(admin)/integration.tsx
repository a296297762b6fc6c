export { IntegrationScreen as default } from '@/components/integration/IntegrationScreen';
