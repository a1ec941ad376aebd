import { StartupError } from './config.ts';

function isListenError(error: unknown): error is Error {
  return error instanceof Error && 'syscall' in error && error.syscall === 'listen';
}

/** Runs `main`, and exits with a one-line message if it throws a `StartupError` or cannot open its port. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof StartupError || isListenError(error))) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
