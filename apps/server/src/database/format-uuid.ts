/** Inserts the hyphens into 32 hexadecimal digits, as PostgreSQL returns a `uuid`. */
export function formatUuid(hexDigits: string): string {
  return hexDigits.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
