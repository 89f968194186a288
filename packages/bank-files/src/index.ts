export { writeNacha } from './nacha.ts';
export { batchIdOf, writePain001 } from './pain001.ts';
export { type Answer, type BankReport, UnreadableReport } from './report.ts';
export { readBankReport } from './read-report.ts';
export type { CreditTransfer, TransferFile } from './transfer-file.ts';
export { readStatement } from './statements/read-statement.ts';
export { UnreadableFile } from './table.ts';
export { readVendorList, type VendorCells } from './vendor-list.ts';
