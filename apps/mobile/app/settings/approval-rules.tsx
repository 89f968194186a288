export { ApprovalRulesScreen as default } from '@/features/settings';
