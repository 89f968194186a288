// The layouts follow banks' exports; every name and figure in them is made up.
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { UnreadableFile } from '../../table.ts';
import { readStatement } from '../read-statement.ts';

const read = (file: string | Buffer, choices = {}) =>
  readStatement(typeof file === 'string' ? Buffer.from(file.replace(/\n +/g, '\n')) : file, choices);
const told = (file: string | Buffer, choices = {}) =>
  read(file, choices).rows.map(({ date, merchant, amount }) => `${date} ${merchant} ${amount}`);

const CLEAN = ['2026-03-14 Corner Cafe 4.5', '2026-03-15 Rail Tickets 1204.5', '2026-03-16 Refund Hotel -80'];

const LAYOUTS = {
  'spending negative, with a type and a card column': `Card,Transaction Date,Post Date,Description,Category,Type,Amount,Memo
    4242,03/14/2026,03/16/2026,Corner Cafe,Food & Drink,Sale,-4.50,
    4242,03/15/2026,03/17/2026,Rail Tickets,Travel,Sale,-1204.50,
    4242,03/16/2026,03/18/2026,Refund Hotel,Travel,Return,80.00,`,
  'a Details column that holds the side, and trailing commas': `Details,Posting Date,Description,Amount,Type,Balance,Check or Slip #
    DEBIT,03/14/2026,"Corner Cafe",-4.50,DEBIT_CARD,1995.50,,
    DEBIT,03/15/2026,"Rail Tickets",-1204.50,DEBIT_CARD,791.00,,
    CREDIT,03/16/2026,"Refund Hotel",80.00,MISC_CREDIT,871.00,,`,
  'a negative account number, and weekdays': `Date,Description,Card Member,Account #,Amount
    03/14/2026  Sat,Corner Cafe,ALEXANDRA MONTGOMERY,-41007,4.50
    03/15/2026  Sun,Rail Tickets,ALEXANDRA MONTGOMERY,-41007,1204.50
    03/16/2026  Mon,Refund Hotel,ALEXANDRA MONTGOMERY,-41007,-80.00`,
  'unsigned amounts beside a type': `Account Number,Transaction Description,Transaction Date,Transaction Type,Transaction Amount,Balance
    1234,Corner Cafe,03/14/26,Debit,4.5,1995.5
    1234,Rail Tickets,03/15/26,Debit,1204.5,791
    1234,Refund Hotel,03/16/26,Credit,80,871`,
  'a summary above, and an opening balance': `Description,,Summary Amt.
    Beginning balance as of 03/01/2026,,"2,000.00"
    Total debits,,"-1,209.00"

    Date,Description,Amount,Running Bal.
    03/01/2026,Beginning balance as of 03/01/2026,"2,000.00","2,000.00"
    03/14/2026,Corner Cafe,"-4.50","1,995.50"
    03/15/2026,Rail Tickets,"-1,204.50","791.00"
    03/16/2026,Refund Hotel,"80.00","871.00"`,
  'a title row with a date and an amount': `Statement date,31/03/2026,Amount due,1129.00
    Date,Merchant Category,Merchant,Amount
    14/03/2026,Eating places and restaurants,Corner Cafe,4.50
    15/03/2026,Passenger railways,Rail Tickets,1204.50
    16/03/2026,Lodging,Refund Hotel,(80.00)`,
  'a dated total': `Date,Description,Amount
    2026-03-14,Corner Cafe,$4.50
    2026-03-15,Rail Tickets,"$1,204.50"
    2026-03-16,Refund Hotel,-$80.00
    2026-03-31,Total,"$1,129.00"`,
  'figures as a spreadsheet may write them': `Date,Description,Amount
    2026-03-14,Corner Cafe,４.５０
    2026-03-15,Rail Tickets,1.2045E+03
    2026-03-16,Refund Hotel,'-79.99999999999999999`,
  'no headings, and stars': `"03/14/2026","-4.50","*","","Corner Cafe"
    "03/15/2026","-1204.50","*","","Rail Tickets"
    "03/16/2026","80.00","*","","Refund Hotel"`,
  'no headings, with a side and a long category': `3/14/2026,Corner Cafe,4.50,debit,Restaurants and bars
    3/15/2026,Rail Tickets,1204.50,debit,Public transport
    3/16/2026,Refund Hotel,80.00,credit,Accommodation`,
  'no headings, with a balance': `16/03/2026,"+80.00","Refund Hotel","+871.00"
    15/03/2026,"-1204.50","Rail Tickets","+791.00"
    14/03/2026,"-4.50","Corner Cafe","+1995.50"`,
  'no headings, with debit, credit and balance': `03/14/2026,Corner Cafe,4.50,,104.50
    03/15/2026,Rail Tickets,1204.50,,1309.00
    03/16/2026,Refund Hotel,,80.00,1229.00`,
  'no headings, with credits first': `14 Mar 26,Corner Cafe,Visa,,4.50
    15 Mar 26,Rail Tickets,Visa,,"1,204.50"
    16 Mar 26,Refund Hotel,Visa,-80.00,`,
  'no headings, with balances before and after': `123456789\tEUR\t20260314\t2000,00\t1995,50\t20260314\t-4,50\tCorner Cafe
    123456789\tEUR\t20260315\t1995,50\t791,00\t20260315\t-1204,50\tRail Tickets
    123456789\tEUR\t20260316\t791,00\t871,00\t20260316\t80,00\tRefund Hotel`,
  'a declined and a pending payment': `Type,Started Date,Completed Date,Description,Amount,Fee,Currency,State,Balance
    CARD_PAYMENT,2026-03-14 23:10:02,2026-03-15 08:00:00,Corner Cafe,-4.50,0.00,GBP,COMPLETED,1995.50
    CARD_PAYMENT,2026-03-14 23:15:00,,Taxi,-20.00,0.00,GBP,DECLINED,
    CARD_PAYMENT,2026-03-15 09:00:00,2026-03-16 08:00:00,Rail Tickets,-1204.50,0.00,GBP,COMPLETED,791.00
    CARD_REFUND,2026-03-16 09:00:00,2026-03-17 08:00:00,Refund Hotel,80.00,0.00,GBP,COMPLETED,871.00
    CARD_PAYMENT,2026-03-17 09:00:00,,Fuel,-1.00,0.00,GBP,PENDING,`,
  'paid out and paid in, with dashes': `"Account Name:","Business ****4242"

    "Date","Transaction type","Description","Paid out","Paid in","Balance"
    "14 Mar 2026","Visa purchase","Corner Cafe","£4.50","-","£1995.50"
    "15 Mar 2026","Visa purchase","Rail Tickets","£1204.50","-","£791.00"
    "16 Mar 2026","Visa credit","Refund Hotel","-","£80.00","£871.00"`,
  'spaces after the commas': `Date, Type, Description, Value, Balance
    14/03/2026, POS, "Corner Cafe", -4.50, 1995.50
    15/03/2026, POS, "Rail Tickets", "-1,204.50", 791.00
    16/03/2026, BAC, "Refund Hotel", 80.00, 871.00`,
  'Cr after an amount': `Date|Transaction Details|Reward Points|Amount (INR)
    14-Mar-26|Corner Cafe|1|4.50
    15-Mar-26|Rail Tickets|24|1,204.50
    16-Mar-26|Refund Hotel|0|80.00 Cr`,
  'an amount in the merchant’s currency first': `Date,Description,Amount,Currency,Billing Amount
    "March 14th, 2026",Corner Cafe,680,JPY,4.50
    "March 15th, 2026",Rail Tickets,1100.00,EUR,1204.50
    "March 16th, 2026",Refund Hotel,-73.00,EUR,-80.00`,
  'Dutch, with Af and Bij': `"Datum";"Naam / Omschrijving";"Rekening";"Code";"Af Bij";"Bedrag (EUR)";"Mededelingen"
    "20260314";"Corner Cafe";"NL00BANK0123456789";"BA";"Af";"4,50";"Pasvolgnr: 001 Transactie: A1B2C3 Term: XYZ"
    "20260315";"Rail Tickets";"NL00BANK0123456789";"BA";"Af";"1204,50";"Pasvolgnr: 001 Transactie: D4E5F6 Term: XYZ"
    "20260316";"Refund Hotel";"NL00BANK0123456789";"OV";"Bij";"80,00";"Naam: Hotel Omschrijving: terug"`,
  'German, with the original amount first': `"Umsatz getätigt von";"Belegdatum";"Buchungsdatum";"Originalbetrag";"Originalwährung";"Umrechnungskurs";"Buchungsbetrag";"Buchungswährung";"Transaktionsbeschreibung"
    "4242 **** 4242";"14.03.26";"16.03.26";"-4,90";"USD";"1,09";"-4,50";"EUR";"Corner Cafe"
    "4242 **** 4242";"15.03.26";"17.03.26";"0,00";"";"1,00";"-1.204,50";"EUR";"Rail Tickets"
    "4242 **** 4242";"16.03.26";"18.03.26";"0,00";"";"1,00";"80,00";"EUR";"Refund Hotel"`,
  'German, with S and H and balances': `Buchungstag;Valuta;Empfänger;Währung;Umsatz;
    14.03.2026;14.03.2026;Corner Cafe;EUR;4,50;S
    15.03.2026;15.03.2026;Rail Tickets;EUR;1.204,50;S
    16.03.2026;16.03.2026;Refund Hotel;EUR;80,00;H
    ;;;;;
    01.03.2026;;Anfangssaldo;EUR;2.000,00;H
    31.03.2026;;Endsaldo;EUR;871,00;H`,
  'Swiss, with a line that names the separator': `sep=;
    Card number;Purchase date;Booking text;Amount;Original currency;Rate;Currency;Debit;Credit;Booked
    4242;14.03.2026;Corner Cafe;4.70;EUR;0.957;CHF;4.50;;16.03.2026
    4242;15.03.2026;Rail Tickets;1'204.50;CHF;;CHF;1'204.50;;17.03.2026
    4242;16.03.2026;Refund Hotel;80.00;CHF;;CHF;;80.00;18.03.2026
    ;;Total per currency;;;;CHF;1'209.00;80.00;`,
  French: `Date;Libellé;Débit euros;Crédit euros;
    14 mars 2026;Corner Cafe;4,50;;
    15 mars 2026;Rail Tickets;1\u202f204,50;;
    16 mars 2026;Refund Hotel;;80,00;`,
  Spanish: `Fecha,Concepto,Cargo,Abono,Saldo
    14 de marzo de 2026,Corner Cafe,4.50,0.00,1995.50
    15 de marzo de 2026,Rail Tickets,1204.50,0.00,791.00
    16 de marzo de 2026,Refund Hotel,0.00,80.00,871.00`,
  'Italian, with money in first': `Data operazione;Data valuta;Entrate;Uscite;Descrizione
    14/03/2026;16/03/2026;;-4,5;Corner Cafe
    15/03/2026;17/03/2026;;-1204,5;Rail Tickets
    16/03/2026;18/03/2026;80;;Refund Hotel`,
  Portuguese: `Data;Descrição;Valor
    14/03/2026;Corner Cafe;R$ 4,50 D
    15/03/2026;Rail Tickets;R$ 1.204,50 D
    16/03/2026;Refund Hotel;R$ 80,00 C`,
  Polish: `#Data operacji;#Opis operacji;#Rachunek;#Kwota;#Saldo po operacji;
    2026-03-14;"Corner Cafe";"Karta firmowa";-4,50 PLN;1 995,50 PLN;
    2026-03-15;"Rail Tickets";"Karta firmowa";-1 204,50 PLN;791,00 PLN;
    2026-03-16;"Refund Hotel";"Karta firmowa";80,00 PLN;871,00 PLN;`,
  Swedish: `Bokföringsdag;Belopp;Rubrik;Saldo
    2026/03/14;−4,50 kr;Corner Cafe;1 995,50 kr
    2026/03/15;−1 204,50 kr;Rail Tickets;791,00 kr
    2026/03/16;80,00 kr;Refund Hotel;871,00 kr`,
  'headings in a language that is not known': `Dagsetning;Skýring;Upphæð;Staða
    14.3.2026;Corner Cafe;4,50-;1.995,50
    15.3.2026;Rail Tickets;1.204,50-;791,00
    16.3.2026;Refund Hotel;80,00;871,00`,
  'OFX 1, with an empty value': `OFXHEADER:100
    DATA:OFXSGML

    <OFX><CREDITCARDMSGSRSV1><CURDEF>USD<BANKTRANLIST>
    <STMTTRN><TRNTYPE>DEBIT<DTPOSTED>20260316<DTUSER>20260314235900.000[-5:EST]<TRNAMT>-4.50<NAME>Corner Cafe<MEMO>
    </STMTTRN>
    <STMTTRN><TRNTYPE>DEBIT<DTPOSTED>20260315<TRNAMT>-1204,50<NAME>
    <MEMO>Rail Tickets</STMTTRN>
    <STMTTRN><TRNTYPE>CREDIT<DTPOSTED>20260316<TRNAMT>+80<PAYEE><NAME>Refund Hotel<CITY>Leeds</PAYEE></STMTTRN>
    </BANKTRANLIST></CREDITCARDMSGSRSV1></OFX>`,
  'OFX 2, with positive debits': `<?xml version="1.0"?><?OFX OFXHEADER="200"?><OFX><BANKTRANLIST>
    <STMTTRN><TRNTYPE>DEBIT</TRNTYPE><DTPOSTED>20260314</DTPOSTED><TRNAMT>4.50</TRNAMT><NAME><![CDATA[Corner Cafe]]></NAME></STMTTRN>
    <STMTTRN><TRNTYPE>DEBIT</TRNTYPE><DTPOSTED>20260315</DTPOSTED><TRNAMT>1204.50</TRNAMT><NAME>Rail&#32;Tickets</NAME><MEMO/></STMTTRN>
    <STMTTRN><TRNTYPE>CREDIT</TRNTYPE><DTPOSTED>20260316</DTPOSTED><TRNAMT>80.00</TRNAMT><NAME>Refund Hotel</NAME></STMTTRN>
    </BANKTRANLIST></OFX>`,
};

test.each(Object.entries(LAYOUTS))('reads %s', (_layout, text) => expect(told(text).sort()).toEqual(CLEAN));

test.each(['utf-8', 'windows-1252', 'utf-16le', 'utf-16be'])('reads a file saved as %s', (encoding) => {
  const text = 'Datum;Beschreibung;Betrag\r\n14.03.2026;Bäckerei Müller für Frühstück;-4,50 €\r\n';
  expect(read(iconv.encode(text, encoding, { addBOM: true })).rows).toEqual([
    { date: '2026-03-14', merchant: 'Bäckerei Müller für Frühstück', amount: 4.5, currency: 'EUR' },
  ]);
});

test('reads an accent that first comes far down the file', () => {
  const text = `${'2026-03-14,Cafe,4.50\n'.repeat(3000)}2026-03-15,Café,4.50`;
  expect(read(text).rows.at(-1)?.merchant).toBe('Café');
});

test('reads yen, which have no decimals', () => {
  expect(told('利用日,利用店名,利用金額\n2026年3月14日,喫茶店,680\n2026年3月15日,鉄道,12040')).toEqual([
    '2026-03-14 喫茶店 680',
    '2026-03-15 鉄道 12040',
  ]);
});

test.each([
  ['a declined and a pending payment', 'GBP'],
  ['Dutch, with Af and Bij', 'EUR'],
  ['German, with the original amount first', 'EUR'],
  ['Swiss, with a line that names the separator', 'CHF'],
  ['OFX 1, with an empty value', 'USD'],
  ['an amount in the merchant’s currency first', undefined],
  ['a dated total', undefined],
] as const)('takes the currency of %s as %s', (layout, currency) =>
  expect(read(LAYOUTS[layout]).rows.map((row) => row.currency)).toEqual([currency, currency, currency]),
);

test.each([
  ['03/04/2026,Cafe,4.50', /day or the month/],
  ['2026-03-04;Cafe;1.204', /decimal mark/],
  ['2026-03-04,Cafe,4.50\n2026-03-05,Shop,-9.00', /positive or negative/],
  ['Date,Memo,Type,Amount\n2026-03-04,Cafe,PAYMENT,-4.50\n2026-03-05,Shop,PAYMENT,-9.00', /positive or negative/],
  [
    `${'2026-03-04,Cafe,4.50\n'.repeat(4)}2026-03-05,Refund Cover Ltd,9.00\n2026-03-06,Shop,-1.00`,
    /positive or negative/,
  ],
  ['14/03/2026,Cafe,4.50\n03/15/2026,Shop,9.00', /mixes date orders/],
  ['26/03/14,Cafe,4.50\n26/03/15,Shop,9.00', /year may come first/],
  ['Date,Description,Amount\n14 Mar,Cafe,4.50', /row 2, “14 Mar” is not a date/],
  ['Date,Description,Amount,Miles\n2026-03-14,Cafe,4.50 net,9.5', /“4.50 net” is not an amount/],
  ['Date,Description,Amount\n', /no transactions/],
  ['Date,Description,Amount (EUR),Amount (USD)\n2026-03-14,Cafe,4.50,4.90', /“Amount \(EUR\)” or “Amount \(USD\)”/],
  ['Date,Description,Amount\n2026-03-14,Cafe,4,50', /Row 2: .* More cells/],
  ['Date,Description,Amount\n2026-03-14,Cafe,4.50\n2026-03-15,"Shop,9.00', /quotation mark in row 3/],
  ['<OFX><STMTTRN><DTPOSTED>20260314<TRNAMT>-4.50</STMTTRN>', /cut short/],
  ['2026-03-04,Cafe,4.50\n'.repeat(50_001), /50,000/],
])('refuses what it cannot tell or hold (%#)', (text, cause) => expect(() => read(text)).toThrow(cause));

test('an answer counts only where the file cannot tell its date order', () => {
  const dayFirst = { dateOrder: 'day_first' };
  expect(told('03/04/2026,Cafe,4.50', dayFirst)).toEqual(['2026-04-03 Cafe 4.5']);
  expect(told('03/12/2026,03/13/2026,Cafe,4.50', dayFirst)).toEqual(['2026-03-12 Cafe 4.5']);
});

test('lists each row that it leaves out, with the cause', () => {
  const { rows, leftOut } = read(`Date,Description,Amount
    2026-03-14,TOTAL,61.20

    2026-02-30,Cafe,4.50
    2026-03-15,Shop,n/a
    2026-03-16,Rail,1,204.50
    2026-03-17,Taxi,20.00
    ,Total,81.20
    Date,Amount,Points earned
    2026-03-14,61.20,12`);
  expect(rows.map(({ merchant }) => merchant)).toEqual(['TOTAL', 'Taxi']);
  expect(leftOut.map(({ row, text }) => `${row}: ${text}`)).toEqual([
    '4: 2026-02-30 Cafe 4.50 · No date that can be read',
    '5: 2026-03-15 Shop n/a · No amount that can be read',
    '6: 2026-03-16 Rail 1 204.50 · More cells than the file has columns',
    '8: Total 81.20 · No date that can be read',
    '9: Date Amount Points earned · Headings',
    '10: 2026-03-14 61.20 12 · Under other headings. Import that table as a file of its own.',
  ]);
});

test('a damaged file is read or refused with a cause, and never crashes', () => {
  const damage = fc.tuple(fc.constantFrom(...Object.values(LAYOUTS)), fc.nat(600), fc.nat(40), fc.string());
  const property = fc.property(damage, ([text, at, length, filler]) => {
    try {
      const { rows } = read(text.slice(0, at) + filler + text.slice(at + length));
      return rows.every(({ amount }) => Number.isFinite(amount));
    } catch (error) {
      return error instanceof UnreadableFile;
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
