export { TroubleshootScreen as default } from '@/components/troubleshoot/TroubleshootScreen';
