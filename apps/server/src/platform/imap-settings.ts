import * as z from 'zod';

/** The mailbox that invoices are sent to. Its address is the user name, unless IMAP_ADDRESS gives another. */
export function imapSettings(imapUrl: string, imapAddress: string | undefined) {
  const url = new URL(imapUrl);
  const decoded = (part: string) => {
    try {
      return decodeURIComponent(part);
    } catch {
      throw new Error('Setting IMAP_URL: write a % as %25');
    }
  };
  const [user, pass] = [decoded(url.username), decoded(url.password)];
  if (!user || !pass) throw new Error('Setting IMAP_URL: must have a user and a password');
  const address = imapAddress ?? user;
  if (!z.email().safeParse(address).success || address.includes('+'))
    throw new Error("Setting IMAP_ADDRESS: must be the mailbox's email address, without a +");
  const secure = url.protocol === 'imaps:';
  return {
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port) || (secure ? 993 : 143),
    secure,
    user,
    pass,
    folder: decoded(url.pathname.slice(1)) || 'INBOX',
    address,
  };
}
