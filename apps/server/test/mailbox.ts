import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. `letters` are parsed as they arrive; set `refusal` to an SMTP code to turn mail away. */
export async function openMailbox(port = 0) {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: (_address, _session, done) =>
      done(mailbox.refusal ? Object.assign(new Error('Refused'), { responseCode: mailbox.refusal }) : undefined),
    async onData(stream, session, done) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      mailbox.letters.push({ ...(await simpleParser(stream)), recipients });
      done();
    },
  });
  await new Promise((listening) => smtp.listen(port, '127.0.0.1', listening));
  const mailbox = {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    letters: [],
    refusal: null,
    to: (address) => mailbox.letters.filter(({ recipients }) => recipients.includes(address)),
    close: () => new Promise((closed) => smtp.close(closed)),
  };
  return mailbox;
}
