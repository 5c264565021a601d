// What the file system, the network, SQLite and PostgreSQL (classes 08, 53, 57P and 58) report
// when the storage, and not the request, is at fault.
const STORAGE_CODES =
  /^(E(NOSPC|DQUOT|FBIG|ROFS|IO|STALE|PIPE|TIMEDOUT|CONNREFUSED|CONNRESET|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$|SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY)|08|53|57P|58)/;
// pg gives these no code.
const LOST_CONNECTION = /^Connection terminated|is not queryable$|when trying to connect$/;

/** A full disk or a lost database: the same request can succeed later. */
export const isStorageFault = ({ code = '', message }: NodeJS.ErrnoException) =>
  STORAGE_CODES.test(code) || LOST_CONNECTION.test(message);

/** A failed connection to a name with several addresses has a code, but no message. */
export const reasonOf = ({ code, message }: NodeJS.ErrnoException) => message || code;
