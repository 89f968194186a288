import { adjustment, isCreditCode, type StatedInvoice } from './stated-invoice.ts';
import { all, day, figure, first, sumIn, text } from './xml.ts';

const headerPart = (name: string) => `ApplicableHeaderTrade${name}|ApplicableSupplyChainTrade${name}`;
const linePart = (name: string) => `SpecifiedLineTrade${name}|SpecifiedSupplyChainTrade${name}`;
const LINE_SUMS = 'SpecifiedTradeSettlementLineMonetarySummation|SpecifiedTradeSettlementMonetarySummation';
const HEADER_SUMS = 'SpecifiedTradeSettlementHeaderMonetarySummation|SpecifiedTradeSettlementMonetarySummation';

/** UN/CEFACT Cross Industry Invoice, as in Factur-X and XRechnung. The second name of each pair is ZUGFeRD 1's. */
export function readCii(document: unknown): StatedInvoice | undefined {
  const root = first(document, 'CrossIndustryInvoice|CrossIndustryDocument');
  if (!root) return undefined;
  const header = first(root, 'ExchangedDocument|HeaderExchangedDocument');
  const trade = first(root, 'SupplyChainTradeTransaction|SpecifiedSupplyChainTradeTransaction');
  const agreement = first(trade, headerPart('Agreement'));
  const settlement = first(trade, headerPart('Settlement'));
  const sums = first(settlement, HEADER_SUMS);
  const currency = text(settlement, 'InvoiceCurrencyCode');
  return {
    isCreditNote: isCreditCode(text(header, 'TypeCode')),
    seller: text(agreement, 'SellerTradeParty/Name'),
    buyer: text(agreement, 'BuyerTradeParty/Name'),
    number: text(header, 'ID'),
    issueDate: day(header, 'IssueDateTime/DateTimeString'),
    dueDate: day(settlement, 'SpecifiedTradePaymentTerms/DueDateDateTime/DateTimeString'),
    currency,
    poNumber: text(agreement, 'BuyerOrderReferencedDocument/IssuerAssignedID|ID'),
    iban: text(settlement, 'SpecifiedTradeSettlementPaymentMeans/PayeePartyCreditorFinancialAccount/IBANID'),
    tax: sumIn(currency, all(sums, 'TaxTotalAmount')),
    total: figure(sums, 'GrandTotalAmount'),
    amountDue: figure(sums, 'DuePayableAmount'),
    lines: all(trade, 'IncludedSupplyChainTradeLineItem').map((line) => ({
      desc: text(line, 'SpecifiedTradeProduct/Name|Description'),
      qty: figure(line, `${linePart('Delivery')}/BilledQuantity`),
      unitPrice: figure(line, `${linePart('Agreement')}/NetPriceProductTradePrice/ChargeAmount`),
      amount: figure(line, `${linePart('Settlement')}/${LINE_SUMS}/LineTotalAmount`),
    })),
    adjustments: [
      ...all(settlement, 'SpecifiedTradeAllowanceCharge').map((item) =>
        adjustment(text(item, 'ChargeIndicator/Indicator'), text(item, 'Reason'), figure(item, 'ActualAmount')),
      ),
      ...all(settlement, 'SpecifiedLogisticsServiceCharge').map((item) =>
        adjustment('true', text(item, 'Description'), figure(item, 'AppliedAmount')),
      ),
    ],
  };
}
