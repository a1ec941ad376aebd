import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

interface LoggedError {
  name?: string;
  code?: string;
  message: string;
  stack?: string;
  cause?: LoggedError;
}

const queryStringPattern = /\?[\w-]+=\S*/g;
/** Also matches the password and host of a connection URL. */
const emailAddressPattern = /[^\s<>()"/,;:@]{1,254}@[^\s<>()"/,;:]+/g;
/** Longer than a UUID, so that ids stay readable. */
const tokenPattern = /[\w-]{40,}/g;
const signInCodePattern = /\b\d{6}\b(?! ms)/g;

/** Other systems quote their input in error messages. An SMTP reply can have the recipient and the subject. */
function redactText(text: unknown): string {
  return String(text)
    .replace(queryStringPattern, '?[query]')
    .replace(emailAddressPattern, '[address]')
    .replace(tokenPattern, '[token]')
    .replace(signInCodePattern, '[code]');
}

/** Omits all other properties, because libraries attach rows (pg's `detail`), clients and responses. */
function serializeError(error: unknown): LoggedError {
  const { name, code, message, stack, cause } = Object(error) as Partial<NodeJS.ErrnoException>;
  return {
    name,
    code,
    message: redactText(message ?? error),
    stack: stack && redactText(stack),
    cause: cause instanceof Error ? serializeError(cause) : undefined,
  };
}

/** Writes JSON lines. Log an error as `err` and text from another system as `reason`: both are redacted. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    { level, serializers: { err: serializeError, reason: redactText, msg: redactText } },
    destination,
  );
}
