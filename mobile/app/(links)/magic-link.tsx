export { MagicLink as default } from '@/components/auth/MagicLink';
