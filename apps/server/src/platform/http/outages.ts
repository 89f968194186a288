// Faults of what the server stands on. They pass, so the caller is told which it is and to try again.
import { Refusal } from '../errors.ts';

const OUTAGES = [
  {
    // 53100 is PostgreSQL's full disk. SQLite reports a quota or a limit on file size as a failed write.
    signs: /^(ENOSPC|EDQUOT|EFBIG|53100|SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE))$/,
    status: 507,
    code: 'storage_full',
    message: "There is no room on the server's disk, so this was not saved. Tell whoever runs it, then try again.",
  },
  {
    signs: /^fetch failed$/,
    status: 503,
    code: 'file_store_away',
    message: 'The server cannot reach its file store. Try again in a minute.',
  },
  {
    // PostgreSQL's codes for a lost connection, a shutdown and too many clients; then the socket's and the driver's.
    signs:
      /^(08\w{3}|57P0[1-3]|53300|SQLITE_BUSY|E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|AI_AGAIN))$|^Connection terminated|is not queryable$|^timeout exceeded when trying to connect/,
    status: 503,
    code: 'database_away',
    message: 'The server cannot reach its database. Try again in a minute.',
  },
];

export function explainOutage(error: { code?: string; message: string }) {
  const outage = OUTAGES.find(({ signs }) => signs.test(error.code ?? error.message));
  return outage && new Refusal(outage.status, [{ code: outage.code, message: outage.message }]);
}
