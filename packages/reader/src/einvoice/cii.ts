import { adjustment, isCreditCode, type StatedInvoice } from './stated-invoice.ts';
import { all, amountsIn, day, figure, first, text } from './xml.ts';

const headerPart = (name: string) => `ApplicableHeaderTrade${name}|ApplicableSupplyChainTrade${name}`;
const linePart = (name: string) => `SpecifiedLineTrade${name}|SpecifiedSupplyChainTrade${name}`;
const LINE_SUMS = 'SpecifiedTradeSettlementLineMonetarySummation|SpecifiedTradeSettlementMonetarySummation';
const HEADER_SUMS = 'SpecifiedTradeSettlementHeaderMonetarySummation|SpecifiedTradeSettlementMonetarySummation';

/** In the extended profile a line may sum up a group of others, or only describe a part of one. */
const isBilled = (line: unknown) =>
  !['GROUP', 'INFORMATION'].includes(text(line, 'AssociatedDocumentLineDocument/LineStatusReasonCode') ?? '');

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
    seller: text(agreement, 'SellerTradeParty/Name', 'SellerTradeParty/SpecifiedLegalOrganization/TradingBusinessName'),
    buyer: text(agreement, 'BuyerTradeParty/Name'),
    number: text(header, 'ID'),
    issueDate: day(header, 'IssueDateTime/DateTimeString'),
    dueDate: day(settlement, 'SpecifiedTradePaymentTerms/DueDateDateTime/DateTimeString'),
    currency,
    poNumber: text(agreement, 'BuyerOrderReferencedDocument/IssuerAssignedID|ID'),
    iban: text(settlement, 'SpecifiedTradeSettlementPaymentMeans/PayeePartyCreditorFinancialAccount/IBANID'),
    taxTotals: amountsIn(currency, all(sums, 'TaxTotalAmount')),
    net: figure(sums, 'TaxBasisTotalAmount'),
    total: figure(sums, 'GrandTotalAmount', 'DuePayableAmount'),
    prepaid: figure(sums, 'TotalPrepaidAmount'),
    amountDue: figure(sums, 'DuePayableAmount'),
    lines: all(trade, 'IncludedSupplyChainTradeLineItem')
      .filter(isBilled)
      .map((line) => ({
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
