export { WhatsNewScreen as default } from '@/features/modules';
