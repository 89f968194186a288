// A small, sound file of each kind that we parse ourselves.
const file = (...lines) => Buffer.from(lines.join('\n'));

export const VENDOR_LIST = file(
  'Name,Email,Currency,Town,Country,Terms',
  'Alder Timber,sales@alder.test,USD,Salem,US,Net 30',
  '"Birch, Beech & Co",,EUR,Lyon,FR,2/10 net 45',
);

export const CSV_STATEMENT = file(
  'Transaction Date,Description,Amount',
  '2026-03-14,"Taxi, airport",18.40',
  '2026-03-15,Hardware store,"1,204.99"',
  '2026-03-20,Payment received - thank you,-500.00',
);

export const SPLIT_STATEMENT = file(
  'Belegdatum;Beschreibung;Soll;Haben',
  '14.03.2026;Bäckerei;4,20;',
  '15.03.2026;Gutschrift;;1.204,99',
);

export const OFX_STATEMENT = file(
  'OFXHEADER:100\n\n<OFX><CREDITCARDMSGSRSV1><CCSTMTTRNRS><CCSTMTRS><BANKTRANLIST>',
  '<STMTTRN><TRNTYPE>DEBIT<DTPOSTED>20260314120000<TRNAMT>-18.40<FITID>1<NAME>Taxi</STMTTRN>',
  '<STMTTRN><TRNTYPE>CREDIT<DTPOSTED>20260320<TRNAMT>500.00<FITID>2<MEMO>Payment</STMTTRN>',
  '</BANKTRANLIST></CCSTMTRS></CCSTMTTRNRS></CREDITCARDMSGSRSV1></OFX>',
);

export const achReturn = (trace) =>
  file(...['101 011000015', `${'621'.padEnd(29)}0000010000`, `799R02${trace}`, '9000001'].map((row) => row.padEnd(94)));

export const statusReport = (reference) =>
  file(
    '<Document><CstmrPmtStsRpt>',
    '<OrgnlGrpInfAndSts><OrgnlMsgId>M1</OrgnlMsgId><GrpSts>PART</GrpSts></OrgnlGrpInfAndSts>',
    '<OrgnlPmtInfAndSts><OrgnlPmtInfId>M1-2026-03-14</OrgnlPmtInfId><PmtInfSts>PART</PmtInfSts>',
    `<TxInfAndSts><OrgnlEndToEndId>${reference}</OrgnlEndToEndId><TxSts>RJCT</TxSts>`,
    '<StsRsnInf><Rsn><Cd>NARR</Cd></Rsn><AddtlInf>Closed</AddtlInf></StsRsnInf></TxInfAndSts>',
    '</OrgnlPmtInfAndSts></CstmrPmtStsRpt></Document>',
  );

export const bankStatement = (reference, accountNumber) =>
  file(
    `<Document><BkToCstmrStmt><Stmt><Acct><Id><Othr><Id>${accountNumber}</Id></Othr></Id></Acct>`,
    '<Ntry><Amt Ccy="USD">100.00</Amt><CdtDbtInd>DBIT</CdtDbtInd><Sts><Cd>BOOK</Cd></Sts>',
    '<BookgDt><Dt>2026-03-14</Dt></BookgDt>',
    `<NtryDtls><TxDtls><Refs><EndToEndId>${reference}</EndToEndId></Refs></TxDtls></NtryDtls>`,
    '</Ntry></Stmt></BkToCstmrStmt></Document>',
  );

export const E_INVOICE = file(
  '<?xml version="1.0" encoding="UTF-8"?>',
  '<Invoice><ID>AT-2041</ID><IssueDate>2026-03-02</IssueDate><DueDate>2026-04-01</DueDate>',
  '<DocumentCurrencyCode>USD</DocumentCurrencyCode><OrderReference><ID>PO-0001</ID></OrderReference>',
  '<AccountingSupplierParty><Party><PartyName><Name>Alder Timber</Name></PartyName></Party></AccountingSupplierParty>',
  '<PaymentMeans><PayeeFinancialAccount><ID>DE89370400440532013000</ID></PayeeFinancialAccount></PaymentMeans>',
  '<AllowanceCharge><ChargeIndicator>true</ChargeIndicator><Amount>5.00</Amount></AllowanceCharge>',
  '<TaxTotal><TaxAmount currencyID="USD">13.00</TaxAmount></TaxTotal>',
  '<LegalMonetaryTotal><TaxInclusiveAmount>143.00</TaxInclusiveAmount></LegalMonetaryTotal>',
  '<InvoiceLine><InvoicedQuantity>10</InvoicedQuantity><LineExtensionAmount>125.00</LineExtensionAmount>',
  '<Item><Name>Oak boards</Name></Item><Price><PriceAmount>12.50</PriceAmount></Price></InvoiceLine>',
  '</Invoice>',
);

export const CROSS_INDUSTRY_INVOICE = file(
  '<CrossIndustryInvoice><ExchangedDocument><ID>AT-2042</ID><TypeCode>380</TypeCode>',
  '<IssueDateTime><DateTimeString>20260302</DateTimeString></IssueDateTime></ExchangedDocument>',
  '<SupplyChainTradeTransaction><IncludedSupplyChainTradeLineItem>',
  '<SpecifiedTradeProduct><Name>Oak boards</Name></SpecifiedTradeProduct>',
  '<SpecifiedLineTradeAgreement><NetPriceProductTradePrice><ChargeAmount>12.50</ChargeAmount>',
  '</NetPriceProductTradePrice></SpecifiedLineTradeAgreement>',
  '<SpecifiedLineTradeDelivery><BilledQuantity>10</BilledQuantity></SpecifiedLineTradeDelivery>',
  '</IncludedSupplyChainTradeLineItem>',
  '<ApplicableHeaderTradeAgreement><SellerTradeParty><Name>Alder Timber</Name></SellerTradeParty>',
  '</ApplicableHeaderTradeAgreement><ApplicableHeaderTradeSettlement><InvoiceCurrencyCode>EUR</InvoiceCurrencyCode>',
  '<SpecifiedTradeSettlementHeaderMonetarySummation><TaxTotalAmount>25.00</TaxTotalAmount>',
  '<GrandTotalAmount>150.00</GrandTotalAmount></SpecifiedTradeSettlementHeaderMonetarySummation>',
  '</ApplicableHeaderTradeSettlement></SupplyChainTradeTransaction></CrossIndustryInvoice>',
);

export const GIRO_CODE = file('BCD', '002', '1', 'SCT', '', 'Alder Timber', 'DE89370400440532013000', 'EUR143.00');

export const SWISS_CODE = file(
  ...['SPC', '0200', '1', 'CH4431999123000889012', 'S', 'Alder Timber', ...Array(12).fill('')],
  ...['143.00', 'CHF', ...Array(10).fill(''), 'EPD', '//S1/10/AT\\/2041/11/260302'],
);

export const PRINTED_VALUES = file(
  'Invoice date: 2 March 2026, due 04/01/26 or 2026-04-01. Salem, OR 97301',
  "Total US$1,204.99 (12.50) EUR 1.204,99- CHF 1'204.50 19% 1 204,99 €",
);
