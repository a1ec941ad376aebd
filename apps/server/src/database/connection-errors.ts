import pg from 'pg';

/** Connection exceptions, a read-only standby, exhausted resources, shutdowns and statement timeouts. */
const sqlStatePattern = /^(08|25006|53|57)/;

const networkErrorCodes = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

/** pg gives these errors neither a class nor a code. */
const clientMessagePattern =
  /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect/;

/** True if `error` means that the database is temporarily unavailable, so a later attempt can succeed. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return error.severity === 'FATAL' || sqlStatePattern.test(error.code ?? '');
  }
  if (!(error instanceof Error)) return false;
  const { code = '', message, syscall }: NodeJS.ErrnoException = error;
  return syscall === 'connect' || networkErrorCodes.includes(code) || clientMessagePattern.test(message);
}
