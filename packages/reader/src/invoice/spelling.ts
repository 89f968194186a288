const LABEL_WORDS = [
  'invoice total totaal amount balance discount shipping description quantity price order customer payable credit',
  'rechnung bestell fallig zahlbar netto brutto datum nummer number montant commande remise livraison',
  'imponible imponibile importe importo pedido vencimiento documento numero ordine vervaldatum betalen',
].flatMap((words) => words.split(' '));

const LOOK_ALIKES: Record<string, string> = { o: '[o0]', i: '[il1]', l: '[il1]', s: '[s5]', m: '[mn]', v: '[vy]' };

const MISREAD = new RegExp(
  LABEL_WORDS.map((word) => `(${word.replace(/[oilsmv]/g, (letter) => LOOK_ALIKES[letter] ?? letter)})`).join('|'),
  'g',
);

/** Spells the words of labels rightly where OCR took a letter for its look-alike. Keeps the length of the text. */
export const mendLabels = (folded: string): string =>
  folded.replace(MISREAD, (misread, ...groups) => LABEL_WORDS[groups.indexOf(misread)] ?? misread);
