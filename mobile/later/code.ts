// Large things that the first screens use only after a tap. They get them through `load`.
export { zodResolver } from '@hookform/resolvers/zod';
export { loginInput, magicLinkInput } from '@smart-home/domain/schemas/account';
export { SyncSheet } from '@/components/sync/SyncSheet';
export { CrewDay } from '@/components/today/CrewDay';
