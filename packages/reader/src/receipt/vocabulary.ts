// What the head of a till receipt says, as patterns over folded text.

/** Tolerates the letters that faint print loses. */
export const LEGAL_FORM =
  /\b(?:s[do0]n\W{0,2}[bhr8][hn]d|bhd|berhad|s\/?b|plt|ltd|limited|llc|llp|inc|corp|gmbh(?: & co\.? kg)?|ohg|e\.k|plc|sarl|sas|s\.?r\.?l|s\.n\.c|s\.p\.a|b\.v|v\.o\.f|s\.[al]\.)(?![a-z])\.?/;

/** Words that name a kind of business. Matched without spaces. */
export const TRADE =
  /enterprise|trading|restaur|restoran|ristorante|trattoria|pizz|caf+e|coffee|bistro|brasserie|grill|diner|kitchen|bakery|backerei|boulangerie|mar[kc]e?t|mercado|mart$|store$|shop$|hardware|stationer|books|pharma|farmacia|apothe|hotel|motor|parking|supplies|supply|services|foods|perniagaan|kedai|syarikat/;

/** Titles, notices and the labels of other facts. Matched without spaces. */
export const NOTICE =
  /thank|please|receipt|invoice|cash(?:sale|bill|ier)|^cash$|copy$|feedback|goodssold|duplicate|reprint|customer|(?:bill|sold|ship)to|^order\d|survey|voucher|coupon|towin|welcome|returnable|rechnung|quittung|beleg|kassenbon|kassabon|willkommen|bienvenu|benvenut|bienvenid|welkom|merci|danke|vielendank|einkauf$|gracias|grazie|bedankt|factu[ur]|ticket|documento|scontrino|www|http|takeaway|dinein|^original$|^posted$|^paid$/;

/** Short labels, which need their word boundaries. */
export const LABEL =
  /\b(?:tel|fax|phone|date|table|order|server|total|reg|gst|vat|inh|manager|hours|open|your|our|you|we)\b|@|[!?$€£]|\d[.,:]\d\d/;

export const GREETING =
  /^\W*(?:welcome to|(?:thanks?(?: you)?|tq) for (?:shopping|dining|visiting|choosing)(?: (?:at|with))?|(?:herzlich )?willkommen (?:bei|im)|bienvenue (?:chez|au|a)|bienvenidos? a|benvenuti (?:da|al)|welkom bij|(?:owned|operated|managed) by ?:?)\s+(?!us\b|our\b)/;

export const ADDRESS =
  /^(?:no|lot|unit|level)\b.{0,3}\d|\d{5}|\d.*\b(?:st|street|ave|avenue|rd|road|blvd|bd|drive|dr|lane|way|hwy|pkwy|rue|quai|place|calle|floor|flr)\b|\b(?:jalan|jln|jl|lorong|suite)\b|(?:stra.{1,2}e|str\.|weg|allee|platz|straat|laan|kade|plein) ?\d|^(?:via|viale|piazza|corso|calle|c\/|avda)\W.*\d/;

/** A company's number in its register, which tills print right under its name. */
export const REGISTRATION =
  /^\W*(?:[a-z. ]{0,16}:?\s*\(?)[a-z]{0,3}\d{5,}\W{0,2}[a-z]{1,3}\W*$|\([a-z]{0,3}\d{5,}\W{0,2}[a-z]\)/;
