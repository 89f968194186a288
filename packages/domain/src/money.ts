import Big from 'big.js';

/** A whole number of a currency's minor units: cents, yen or fils. */
export type MinorUnits = number & { readonly brand: 'MinorUnits' };

export const MAX_TOTAL = 999_999_999_999;
export const NO_MONEY = 0 as MinorUnits;

// From ISO 4217, since `Intl` disagrees with it on several currencies.
const CODES_BY_DIGITS = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF',
  2: `AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BGN BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF CHF CNY COP CRC
      CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD HKD HNL HTG HUF IDR ILS INR IRR JMD
      KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO
      NOK NPR NZD PAB PEN PGK PHP PKR PLN QAR RON RSD RUB SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL
      THB TJS TMT TOP TRY TTD TWD TZS UAH USD UYU UZS VES WST XCD XCG YER ZAR ZMW ZWG`,
  3: 'BHD IQD JOD KWD LYD OMR TND',
};

const DIGITS = new Map(
  Object.entries(CODES_BY_DIGITS).flatMap(([digits, codes]) =>
    codes.split(/\s+/).map((code) => [code, Number(digits)] as const),
  ),
);

export const CURRENCIES = [...DIGITS.keys()].sort();
export const isCurrency = (code: string) => DIGITS.has(code);
export const minorDigits = (currency: string) => DIGITS.get(currency) ?? 2;

/** Rounds half away from zero to the currency's minor unit. */
export function toMoney(amount: number | Big, currency: string): MinorUnits {
  const minorUnits = new Big(amount).times(10 ** minorDigits(currency)).round(0, Big.roundHalfUp);
  // Adding zero turns -0 into 0.
  return (minorUnits.toNumber() + 0) as MinorUnits;
}

/** The figure that the API and people use: 3550 cents is 35.5. */
export const toAmount = (money: MinorUnits, currency: string) => money / 10 ** minorDigits(currency);

export const sumMoney = (amounts: readonly MinorUnits[]) =>
  amounts.reduce((sum, amount) => sum + amount, 0) as MinorUnits;
export const subtractMoney = (from: MinorUnits, amount: MinorUnits) => (from - amount) as MinorUnits;

/** Adds the API's figures exactly. */
export const addAmounts = (amounts: readonly number[], currency: string) =>
  toAmount(sumMoney(amounts.map((amount) => toMoney(amount, currency))), currency);

export const fitsCurrency = (amount: number, currency: string) =>
  toAmount(toMoney(amount, currency), currency) === amount;

export const convertMoney = (money: MinorUnits, currency: string, fxRate: number, baseCurrency: string) =>
  toMoney(new Big(toAmount(money, currency)).times(fxRate), baseCurrency);

export interface PricedLine {
  qty: number;
  unitPrice: number;
}

/** Σ qty × unitPrice, rounded once. */
export const linesTotal = (lines: readonly PricedLine[], currency: string) =>
  toMoney(
    lines.reduce((sum, { qty, unitPrice }) => sum.plus(new Big(qty).times(unitPrice)), new Big(0)),
    currency,
  );

/** Adds quantities exactly: 0.1 + 0.2 is 0.3. */
export const sumQty = (quantities: readonly number[]) =>
  quantities.reduce((sum, qty) => sum.plus(qty), new Big(0)).toNumber();

function grouped(figure: string) {
  const [whole = '', fraction] = figure.split('.');
  return `${whole.replace(/\B(?=(\d{3})+$)/g, ',')}${fraction ? `.${fraction}` : ''}`;
}

/** A figure inside a sentence, such as "1,200.00 USD". */
export const spellMoney = (money: MinorUnits, currency: string) =>
  `${grouped(toAmount(money, currency).toFixed(minorDigits(currency)))} ${currency}`;

export const spellQty = (qty: number) => grouped(new Big(qty).toFixed());

/** Without its currency. A price can have more decimals than an amount. */
export const spellPrice = (price: number, currency: string) =>
  fitsCurrency(price, currency) ? grouped(new Big(price).toFixed(minorDigits(currency))) : spellQty(price);
