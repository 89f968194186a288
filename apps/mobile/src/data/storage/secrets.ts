const SECRET = /^(pin|iban|url|token|password)$|(Pin|Iban|Url|Token|Password)$/;
const ACCOUNT = /^(accountNumber|payeeAccount)$/;

/** The server shows an account by its last four characters. Anything with more digits is a whole number. */
const isWhole = (account: unknown) => typeof account === 'string' && account.replace(/\D/g, '').length > 4;

/** JSON with no PIN, password, link or whole account number in it. */
export const withoutSecrets = (value: unknown): string =>
  JSON.stringify(value, (name, part: unknown) => {
    if (typeof part === 'string' && SECRET.test(name)) return undefined;
    return ACCOUNT.test(name) && isWhole(part) ? null : part;
  });
