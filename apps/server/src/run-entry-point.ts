import { StartupError } from './config.ts';

/** Runs `main`, and exits with a one-line message if it throws a `StartupError`. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
