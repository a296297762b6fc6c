export { CreateOrganization as default } from '@/components/auth/CreateOrganization';
