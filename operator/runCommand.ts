import { parseArgs } from 'node:util';

import type { z } from 'zod';

interface Command<OptionsSchema extends z.ZodObject> {
  usage: string;
  /** Each key is an option that takes a value: `--key value`. */
  optionsSchema: OptionsSchema;
  /** Returns the line to print. */
  execute: (options: z.output<OptionsSchema>) => Promise<string>;
}

async function executeCommand<OptionsSchema extends z.ZodObject>({
  usage,
  optionsSchema,
  execute,
}: Command<OptionsSchema>): Promise<string> {
  if (process.argv.includes('--help')) {
    return `Usage: ${usage}`;
  }
  const { values } = parseArgs({
    options: Object.fromEntries(
      Object.keys(optionsSchema.shape).map((name) => [name, { type: 'string' } as const]),
    ),
  });
  const options = optionsSchema.safeParse(values);
  if (!options.success) {
    const lines = options.error.issues.map(({ path, message }) => `--${path.join()}: ${message}`);
    throw new Error([...lines, `Usage: ${usage}`].join('\n'));
  }
  // Otherwise firebase-admin would change whichever project the machine's credentials default to.
  if (!process.env.GCLOUD_PROJECT) {
    throw new Error('Set GCLOUD_PROJECT to the id of the Firebase project');
  }
  return execute(options.data);
}

/** Runs an operator command. A failure prints its message and sets exit code 1. */
export function runCommand<OptionsSchema extends z.ZodObject>(
  command: Command<OptionsSchema>,
): void {
  executeCommand(command).then(console.log, (error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
