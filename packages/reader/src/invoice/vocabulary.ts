// What invoices call things in English, German, French, Spanish, Dutch and Italian, as patterns over folded text.

/** Joins phrases into one pattern. A space in a phrase also matches nothing or punctuation, since OCR loses and invents both. */
function anyOf(...phrases: string[]): string {
  return `(?:${phrases.join('|').replaceAll(' ', "[\\s.'-]*")})`;
}
const wording = (...phrases: string[]) => new RegExp(`(?<![a-z])${anyOf(...phrases)}(?![a-z])`);
const fragment = (...phrases: string[]) => new RegExp(anyOf(...phrases));
const opening = (...phrases: string[]) => new RegExp(`^[^a-z]*${anyOf(...phrases)}(?![a-z])`);

const NO = '(?:number|nummer|numero|num|nbr|no|nr|nro|n°|n|id|#)';
const CREDIT =
  '(?:tax )?credit (?:note|memo(?:randum)?|invoice|advice)|adjustment note|gutschrifts?|rechnungskorrektur|(?:storno|korrektur)rechnung|(?:facture d )?avoir|note de credit|nota (?:de |di )?(?:credito|abono|accredito)|factura (?:rectificativa|de abono)|credit (?:nota|factuur)';
const INVOICE = `(?:${CREDIT}|[il1]nvoice|(?:handels|schluss|abschlags|teil|sammel|anzahlungs)?rechnungs?|facture|factura|factuur|fattura|parcella|honorarnote|note d honoraires|declaratie)`;
const OF = '(?:(?:de la|de|di|del|della|du|d|of) )?';
const ORDER =
  '(?:bon de commande|commande|pedido|orden de compra|ord(?:ine(?: d acquisto)?)?|bestell(?:ung)?|auftrags?|bestelling|order)';

export const CREDIT_TITLE = new RegExp(`^${anyOf(CREDIT)}(?![a-z]{3})`);
export const TITLE = wording(INVOICE);

export const NUMBER_LABELS = {
  named: wording(
    `(?:${INVOICE}(?: (?:\\([^)]*\\)|for|accompagnatoria|differita|immediata|simplificada))?|inv|bill|credit|doc(?:ument)?|beleg|re(?=[.-])|rg|rechn|fact|nota) ${NO}`,
    `${NO} ${OF}(?:${INVOICE}|doc(?:umento?)?|fact|fatt|fra|piece)`,
    `${INVOICE} (?:ref(?:erence)?|code|serial ${NO})`,
    `ref(?:erence)? ${OF}facture`,
  ),
  /** Documents that serve as an invoice under another name. */
  standIn: wording(
    `(?:receipt|statement|billing|transaction|booking|serial|quittungs?|recibo) ${NO}`,
    `folio(?: ${NO})?`,
  ),
  /** What stands before the number of another invoice, such as the one that is credited. */
  another: new RegExp(
    `(?<![a-z])${anyOf('orig(?:inal)?|previous|last|related|against|for|applie[sd] to|ref(?:erence)? to|zur?|ursprungs?|ursprungliche|bezug|sur|annule|rectifica(?: a)?|rif|betreft|oorspronkelijke?')}[^a-z]*(?:la |the )?$`,
  ),
  titled: new RegExp(
    `^${anyOf(`(?:(?:tax|vat|gst|sales|commercial|service|customer|pro forma|final|original) )?${INVOICE}`)}`,
  ),
  bare: new RegExp(`^(?:#|${anyOf(NO, 'ref(?:erence|erencia|erentie|erenz)?')}(?![a-z]))`),
};

export const ORDER_LABELS = {
  buyers: wording(
    `(?:p /? [o0](?: / s o)?|purchase order|inkooporder|orden de compra|bon de commande|ordine d acquisto)(?: (?:${NO}|ref(?:erence)?))?`,
    `(?:your|cust(?:omer)?|client|buyer s?|ihre?|kunden|votre|v/|su|s/|uw|vostro|vs) (?:${NO} ${OF})?${ORDER}(?: (?:${NO}|ref(?:erence)?))?`,
  ),
  /** The buyer's order on a trade invoice, but the shop's own on a web order. */
  likely: wording(`bestell (?:ung )?${NO}`),
  anyones: wording(
    `${ORDER} (?:${NO}|ref(?:erence)?)`,
    `(?:${NO}|ref) ${OF}${ORDER}`,
    '(?:your|cust(?:omer)?|client|buyer s?|votre|vos|v/|su|s/|uw|ihre?|vostro|vs) (?:ref|references?|referencia|referentie|referenz|rif|riferimento|kenmerk|zeichen)',
    'ref(?:erence)? client',
    'commande|pedido|ordine|bestellung|bestelbon',
  ),
  bare: new RegExp(`^${anyOf(`ref(?:erence|erencia|erentie|erenz)?(?: ${NO})?|order`)}(?![a-z])`),
};

export const DATE_LABELS = {
  issue: wording(
    `(?:${INVOICE}|inv|issued?|issuing|bill|billing|statement|credit|tax|doc(?:ument)?|beleg|ausstellungs|re|rg|nota) (?:date|datum)`,
    `(?:date|fecha|data|datum) ${OF}(?:${INVOICE}|issued?|facturation|facturacion|emission|emision|emissione|expedicion|doc(?:umento?)?)`,
    'issued(?: on)?|(?:invoiced|billed) on|tax point|date issued|emise le|ausgestellt am|emessa il',
  ),
  /** "Invoice 17 of 3 May 2026". */
  titled: new RegExp(
    `^(?:[a-z]+ )?${anyOf(INVOICE)}[^,]{0,12}?\\d\\S*\\s(?:of|dated|vom|du|del|de fecha|van|d\\.d\\.)(?![a-z])`,
  ),
  bare: opening('dated?|datum|fecha|data|created(?: on)?'),
  due: wording(
    '(?:payment )?due(?: (?:date|on|by))?|date due|pay(?:able|ment)? (?:by|before|until|date|deadline)|due on or before',
    'f.lligkeit(?:sdatum)?|f.llig(?: am| bis)?|(?:zahlbar|betrag) bis(?: sp.testens)?(?: zum)?|zahlungsziel|zahlungstermin',
    '(?:date )?(?:d )?echeance(?: [a-z]{2} paiement)?|date limite(?: de (?:paiement|reglement))?|(?:payer|regler|payable|prelevee?|prelevement) (?:avant )?le',
    '(?:fecha )?(?:de )?(?:vencimientos?|vto)|vence|fecha (?:limite |prevista )?de (?:pago|cargo|cobro)',
    'verval (?:datum|dag)|vervalt op|(?:uiterste )?betaaldatum|te betalen voor|(?:data )?(?:di )?scadenz[ae]',
  ),
  /** What leads up to the due date in a sentence. */
  deadline: new RegExp(
    `(?<![a-z])${anyOf('by|before|until|later than|on or (?:just )?(?:after|about)|due(?: on)?|bis(?: sp.testens)?(?: zum)?|sp.testens(?: am| zum)?|wird am|(?:charged|debited|collected) on|(?:avant|tard|echeance|reglement ?:?) le|(?:antes del?|hasta el)|v[o6]{2}r|uiterlijk(?: op)?|entro(?: il)?')}[^a-z\\d]*$`,
  ),
  payment: fragment(
    'pay|due|charged|debit|abgebucht|eingezogen|remit|zahl|uberweis|abzug|netto|regle|paie|pag[oaue]|betal|betaal|over te|voldoen|bonific',
  ),
  other: fragment(
    'order|ship|deliver|period|service|liefer|leistung|bestel|livraison|commande|entrega|pedido|lever|consegna|ordine|paid|start|print',
  ),
};

export const PAYMENT_DAYS = fragment(
  'net (\\d{1,3})(?!\\d|[.,]\\d)',
  '(?:within|due in|terms:?|zahlungsziel:?|termijn:?|innerhalb(?: von)?|innert|binnen|sous|entro|plazo de|a) (\\d{1,3}) (?:days|tage|jours|dias|dagen|giorni)',
  '(?<![\\d.,])(\\d{1,3}) (?:days|tagen?|jours|dagen) nett?o?(?![a-z])',
);

const TAX =
  '(?:tax(?:es)?|vat|[ghpq]st|(?:[cis]|ut)gst|tps|tvq|igic|mwst|ust|mehrwertsteuer|umsatzsteuer|steuer(?:betrag)?|t v a|i v a|impuestos?|btw|(?:omzet)?belasting|impost[ae])';
const TOTAL =
  '(?:tota+le?|gesamt(?:betrag|summe|preis)?|(?:end)?summe|(?:rechnungs|gutschrifts?)(?:end)?(?:betrag|summe|total|wert)|endbetrag|(?:factuur|eind)(?:bedrag|totaal)|totaalbedrag|invoice (?:amount|value)|(?:current|new) charges)';
const FREIGHT =
  'shipping|freight|delivery|postage|carriage|handling|packaging|surcharge|round(?:ing| off)|verpackung|s ?& ?h|versand(?:kosten)?|fracht(?:kosten)?|porto?|livraison|envio|portes|transporte?|verzend(?:ing|kosten)|spedizione|trasporto|imballo|bollo|incasso|emballage|vracht(?:kosten)?|(?:administratie|order|transport)kosten|(?:service|admin|processing) (?:fee|charge)|insurance|[a-z]*zuschlag|arrondi|afronding|rundung|arrotondament[oi]';
const DISCOUNT = 'discounts?|rabatt|nachlass|remise|descuento|dto|korting|sconto|coupon|promo(?:tion)?|voucher|rebate';
const WITHHELD = 'withholding|ritenuta|retencion|irpf';

/** Labels that no tax bears, whatever a state or a town may call its own. */
export const NO_TAX = fragment('fee|charge|gebuhr|kosten|frais|spese|gastos|disburs|expense|labou?r|gratuity');
/** Leads up to a figure that the total holds, whose name may follow it: "includes 4.75 VAT". */
export const INCLUDING = fragment('includ|incl|inkl|enthalt|davon|dont|waarvan|di cui');

/** What a figure outside the item table is. The first match counts. */
export const FIGURE_LABELS = [
  [
    'other',
    fragment(
      'previous|prior bal|last (?:bill|statement|invoice)|past due|overdue|capital|kapital|indemnite|forward|carried|ubertrag|anterior|precedente?|vorige?|weight|gewicht|poids|total (?:qty|quantity|items|hours)',
      `${TAX} (?:${NO}|idnr|reg[a-z]*|code)(?![a-z])`,
    ),
  ],
  ['freight', opening(`(?:${FREIGHT})(?! ${TAX})`)],
  ['discount', opening(DISCOUNT, WITHHELD)],
  [
    'gross',
    wording(
      `(?:incl[a-z]*|inkl[a-z]*|inc|with|con|after) (?:\\d+ % )?${TAX}`,
      `(?:${TOTAL}|montant) t t c`,
      `grand ${TOTAL}`,
      `(?:${TOTAL} )?brutto(?:betrag)?`,
      'gross(?: (?:total|amount))?',
      `${TAX} inclu(?:ido|sa|ded|sive)`,
    ),
  ],
  [
    'net',
    wording(
      'sub s?tota+le?|sous total|zwischen(?:summe|total)|(?:totale? )?(?:base )?imponib(?:i)?le|untaxed|taxable',
      'merchandise|sales? (?:amt|amount|total)|maatstaf|grondslag|(?:netto)?warenwert|goods (?:total|value)|totale merce|total bruto|positionssumme',
      `(?:${TOTAL} )?(?:ex[ck]l[a-z]*|ex|before|ohne|sin|hors|zonder) ${TAX}`,
      `(?:${TOTAL} |montant )?(?:h t|nett?o(?:betrag|summe)?|net(?! (?:a|to) (?:pay|regl)|\\s*\\d))(?! (?:a|da) pagare)`,
    ),
  ],
  [
    'tax',
    wording(
      `(?:sales |${TOTAL} |montant |cuota |importe |zzgl )?${TAX}(?: (?:amount|total|bedrag|betrag))?`,
      '[a-z]{4,}(?:tax|steuer)',
    ),
  ],
  [
    'paid',
    wording(
      'paid|deposit|prepay[a-z]*|payments?(?! due)|bezahlt|anzahlung|acomptes?|paye|deja regle|pagado|anticipo|betaald|acconto|pagato|visa|master card|amex|american express',
    ),
  ],
  [
    'due',
    wording(
      '(?:amount|balance|total|payment) (?:due|payable|to pay)|balance|zahlbetrag|zu zahlen(?:der)?|(?:net )?a (?:payer|regler)|a pagar|te (?:betalen|voldoen)|d?a pagare|please (?:pay|remit)|you owe|owing|saldo|solde',
    ),
  ],
  ['freight', wording(FREIGHT)],
  ['discount', wording(DISCOUNT)],
  ['total', wording(TOTAL)],
] as const;

export const COLUMN_HEADS = [
  ['tax', new RegExp(`^${anyOf(`${TAX}(?: (?:amount|amt|bedrag|betrag))?`)}\\W*$`)],
  ['discount', opening(`(?:${DISCOUNT}|disc|rem|rab)(?! price)`)],
  [
    'amount',
    fragment('(?:total|line|ext[a-z]*|gesamt|^g) (?:price|preis|cost)|(?:prix|precio|prezzo) total|totaalprijs'),
  ],
  [
    'price',
    fragment(
      'price|rate|unit cost|^cost$|^each$|preis|ansatz|prix|precio|prijs|prezzo|tarie?f|unitari|unitaire|^p u(?![a-z])',
    ),
  ],
  [
    'qty',
    fragment(
      'qty|quant|hours|hrs|units|menge|anzahl|qte|q ta(?![a-z])|cant|aantal|hoeveelheid|unidades|^uds|^shipped|^stunden|^uren|^anz(?![a-z])',
    ),
  ],
  [
    'amount',
    fragment(
      'amount|amt|extension|extended|^nett?o?$|tota+l|worth|value|betrag|gesamt|summe|montant|import[eo]|bedrag',
    ),
  ],
  [
    'desc',
    fragment(
      'descri|item|product|produ[ik]t|service|details|beschr|bezeichnung|artikel|leistung|designation|libelle|arti[c]|concepto|omschr',
    ),
  ],
] as const;

export const SELLER_LABEL = opening(
  '(?:(?:invoice|bill|billed|sold) )?from|seller|vendor|supplier|exporter|(?:service )?provider|biller|merchant|issuer|datos del emisor',
  'verkaufer|lieferant|rechnungssteller|vendeur|fournisseur|emetteur|proveedor|vendedor|emisor|leverancier|verkoper|fornitore|cedente|mittente',
);
export const SHIPPER_LABEL = opening('shipper|ship(?:ped)? from|consignor');
export const SOLD_BY = wording(
  '(?:sold|issued|billed|invoiced) by|(?:verkauft|ausgestellt) von|(?:vendu|emise?) par|(?:vendido|emitida) por|(?:venduto|emessa) da|verkocht door',
);
/** What a business prints about itself, and seldom about its customer. */
export const IMPRINT = wording('tel(?:efo?o?no?|ephone)?|phone|fax|www|iban|a b n|btw [a-z]{2}|vat (?:gb|reg[a-z]*)');
/** The entry in a register, which the law has a company print on its own letters. */
export const REGISTER = wording(
  'kvk|siret|rcs|hr[ab]|amtsgericht|capitale?|registered|registro|company (?:no|number|reg[a-z]*)',
);
/** The line of an address that says whom a letter is for. */
export const ADDRESSEE = opening(
  'attn|attention|a l attention|t a v|z h(?:d|anden)?|herrn?|frau|firma$|messrs|mrs?|c/o',
);
export const BANK = fragment('bank(?![a-z])|sparkasse|banque|banc[oa](?![a-z])');
export const NAME_LABEL = opening(
  '(?:company |business |legal )?name|company|firma|denominazione|ragione sociale|razon social|raison sociale|bedrijfsnaam',
);
export const PAYEE_LABEL = wording(
  'payable to|remit to|pay to|account (?:name|holder)|beneficiary|kontoinhaber|a l ordre de|t n v|ten name van',
);
export const BUYER_LABEL = opening(
  '(?:(?:bill|billed|invoice|invoiced|ship|shipped|sold|deliver|issued) )?t[o0](?: address)?|(?:customer|client|buyer)(?: (?:name|details))?|(?:invoice|bill) for|consignee|importer|recipient|purchaser|tenant|messrs|attn|attention',
  '(?:billing|shipping|delivery|service|invoice) address|kunde|kaufer|(?:rechnungs|leistungs)?empfanger|(?:rechnungs|liefer)(?:adresse|anschrift)|(?:rechnung )?an',
  '(?:facturer?|factura|facturar|enviar|expedier|livrer|fatturare) a|adresse de (?:facturation|livraison)|destinataire|adresse a|titular|receptor|cliente|destinatario',
  'a l attention de|datos del cliente|facturado a|facture a|intestatario|prepared for|t a v|klant|(?:factuur |verzenden )?(?:aan|naar)|(?:factuur|aflever)adres|spett(?:abile| le)?|cessionario',
);
/** Short forms count only as words of their own. The long ones also where OCR has lost the space before them. */
const SHORT_FORM = anyOf(
  'co|company|group|l p|p c|pbc|pty|ag|kg|ug(?: \\(haftungsbeschrankt\\))?|ohg|gbr|e k|e v|b v|n v|bvba|v o f|oy|ab|a/s|aps',
  's a(?: de c v)?|s a s|s a u|sasu|s l|s l u|s p a|s n c|sagl|ltda?|lda|sp z o o|s r o|kft|bhd',
);
const LONG_FORM = anyOf('inc|p?llc|llp|ltd|limited|corp|corporation|plc|gmbh|s a r l|eurl|s r l');
export const LEGAL_FORM = new RegExp(`(?:(?<![a-z])${SHORT_FORM}|${LONG_FORM})\\.?$`);
/** Up to five words, and the legal forms that close them. */
export const NAME_WITH_FORM = new RegExp(
  `^(?:\\S+ ){0,4}?\\S+(?:,? (?:& )?(?:${LONG_FORM}|${SHORT_FORM})\\.?(?![a-z]))+`,
);
export const NOT_A_NAME = wording(
  `(?:tax )?${INVOICE}(?: (?:date|datum|${NO}))?|${TOTAL}|dated?|datum|fecha|page|seite|pagina|logo|original|copy|draft|paid|thank[a-z]*|terms|payment|description|amount|quantity|balance|due|summary|notes?`,
  '(?:bill|ship|sold) to|(?:bank|account|company|contact) (?:details|information|info)|reference|documento?|signature|statement|sub total|(?:netto|zwischen)summe|nettobetrag',
  'tel|phone|fax|e mail|iban|bic|swift|address|number|united states|united kingdom|usa|deutschland|france|espana|nederland|italia',
);
/** "Mill Lane Bakery" is no address. */
export const NAMED_AFTER_STREET = /^[a-z' ]+ (?:street|road|avenue|lane) (?!north|south|east|west)[a-z]{4}[a-z& ]*$/;
export const POSTCODE =
  /\b[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2}$|\b[a-z]{2},? \d{5}(?:-\d{4})?\b|^\d{4,5} (?:[a-z]{2} )?[a-z]{3}/;
export const STREET = fragment(
  '^\\d{1,5}[a-z]?,? [a-z]{3}|^\\d+ \\d+(?:th|st|nd|rd)',
  '(?<![a-z])(?:street|st|road|rd|avenue|ave|lane|drive|blvd|suite|rue|calle|via|piazza|p o box)(?![a-z])',
  '(?:str|strase|strasse|weg|allee|platz|straat|laan|plein|gracht) \\d',
  '^(?:unit|suite|floor|level|building|flat) \\d',
  '^[a-z]+,?\\s\\d{1,4}[a-z]?$',
);
