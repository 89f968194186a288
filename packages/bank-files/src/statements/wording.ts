// The words of banks' exports, in lower case without accents.
import { foldText } from '@payables/domain';

/** Folded, with single spaces between its words. */
export const wordsOf = (text: string) =>
  foldText(text)
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();

const anyOf = (list: string) => `(?:${foldText(list).split(/,\s*/).join('|')})`;
const containing = (list: string) => new RegExp(anyOf(list));
const starting = (list: string) => new RegExp(`^${anyOf(list)}`);
const being = (list: string) => new RegExp(`^${anyOf(list)}$`);
const either = (list: string) => new RegExp(`\\b${anyOf(list)}\\b`);

const AMOUNT = `amount, \\bamt\\b, betrag, montant, import[eo], bedrag, belopp, bel[øo]p, beløb, kwota, částka, tutar,
  \\bmonto\\b, montante, määrä, összeg, сумма, 金額, 金额`;

/** Where a column has a list, the earlier entry wins. */
export const HEADINGS = {
  anyDate: containing(
    `date, datum, fecha, \\bdata\\b, \\bdato\\b, tarih, buchung, tag\\b, dag\\b, päivä, posted, дата, 日`,
  ),
  date: [
    containing('^trans, ^txn, purchase, started, beleg, umsatz, kauf, opera[ctz], achat, compra, transakc, 利用'),
    being('date, datum, fecha, data, dato'),
  ],
  otherDate: containing('statement, period, \\bdue\\b, closing, export, abrechnung'),
  anyAmount: containing(AMOUNT),
  billed: starting('bill, buchungs(betrag|währung), abrechnungs(betrag|währung), settle, home, converted'),
  amount: [
    being(`${AMOUNT}, transaction amount`),
    containing(AMOUNT),
    starting('value$, valor, umsatz( in)?( \\w{3})?$, gross, total, sum$, summa, suma, cost, price'),
  ],
  debit:
    containing(`debit, débit, debet, withdraw, paid out, money out, outflow, ^out$, ^charges?\\b, ^spent, ^purchases?$,
    ^soll, belastung, ausgang, ausgabe, ^cargos?\\b, ^debe$, retiro, uscite, ^dare$, addebit, ^af$, ^ut\\b, uttag, obciąż, borç`),
  credit:
    containing(`credit, kredit, deposit, paid in, money in, inflow, ^in$, ^payments?( amount)?$, ^received, ^refunds?$,
    ^haben, gutschrift, eingang, einnahme, ^abonos?\\b, ^haber$, ingreso, entrate, ^avere$, ^bij$, ^inn\\b, insättning, uznani,
    alacak`),
  /** Figures that are not what the card was charged. */
  aside:
    containing(`balance, \\bbal\\b, saldo, solde, kontostand, bakiye, zůstatek, 残高, limit, \\bfees?\\b, commission, \\btax,
    \\bvat\\b, \\brate\\b, kurs, cashback, points, reward, number, \\bno\\b, \\bid\\b, \\bref`),
  foreign: containing('foreign, \\borig, local, fremd, ursprüng, étrang, extranj, \\bfx\\b, source, utl, vreemde'),
  merchant: [
    containing(`^merchant( name)?$, ^payee, ^vendor, ^partner name, ^counter ?party( name)?$, händler, empfänger, begünstigte,
      commerçant, comercio, esercente, estabelecimento, ^naam, mottagare, 店名`),
    containing(`\\bdesc, beschreibung, libellé, concepto, omschrijving, beskriv, narrati, particulars, \\bopis, açıklama,
      histórico`),
    being(
      'name, title, text, tekst, transactions, (transaction )?details?, booking text, verwendungszweck, buchungstext, rubrik',
    ),
    being('memo, notes?, reference'),
  ],
  status: being('status, state, statut, estado, stato'),
};

/** A cell that says which way the money went. */
export const SIDES = {
  out: being('debit, debet, dr, db, d, s, soll, af, cargo, dbit, out, withdrawal'),
  in: being('credit, kredit, cr, c, h, haben, bij, abono, crdt, in, deposit'),
};

export const KINDS = {
  /** Money in, on any account. */
  refund:
    either(`refund, payments? (\\w+ )?(thank|received), thank you, gutschrift, erstattung, abono, devolución, remboursement,
    rimborso, estorno, terugbetaling, pagamento recebido, ^deposit$, ^income$, ^salary$, ^received money, ^return$, ^credit$`),
  /** Money in on a card, but out on a bank account. */
  payment: either('^payment$, autopay'),
  purchase: being(
    'sale, purchase, debit, pos, (master)?card (payment|purchase), card transaction .*, atm, withdrawal, check( \\d+)?, kartenzahlung, compra, achat',
  ),
};

export const BALANCE_ROW =
  starting(`(opening|closing|beginning|ending|starting|previous|new|current|statement|account) balance( (as )?(of|at|on) .*)?$,
  balance( (brought|carried) forward| forward| b f| c f)?$, (anfangs|end)saldo, kontostand, (alter|neuer) (saldo|kontostand),
  saldo( (anterior|inicial|final|iniziale|finale))?$, (ancien|nouveau) solde, solde (au|précédent)`);
export const TOTAL_ROW = starting('(sub|grand )?totale?s?\\b, summe\\b, gesamt, sum$');
export const UNPOSTED = being('pending, authori[sz]ed, authori[sz]ation, vorgemerkt, en attente, pendiente');
export const NOT_CHARGED = being('declined, denied, failed, reverted, cancell?ed, rejected, void(ed)?, abgelehnt');
