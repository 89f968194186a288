export const voidInvoices = ["create index voidInvoices on invoices (companyId, vendorId, id) where status = 'void'"];
