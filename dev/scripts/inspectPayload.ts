import { inspectEmailFile } from '../inspect/inspectEmailFile';
import { inspectWhatsappFile } from '../inspect/inspectWhatsappFile';

const INSPECTORS = new Map([
  ['email', inspectEmailFile],
  ['whatsapp', inspectWhatsappFile],
]);

/** Prints one JSON line for each result of the product's parser, or `{ filePath, error }`. */
async function inspectFiles([channel = '', ...filePaths]: string[]): Promise<void> {
  const inspectFile = INSPECTORS.get(channel);
  if (inspectFile === undefined || filePaths.length === 0) {
    console.error('Usage: npm run -s inspect:payload -- email|whatsapp FILE...');
    process.exitCode = 2;
    return;
  }
  for (const filePath of filePaths) {
    const records = await inspectFile(filePath).catch((error: unknown) => {
      process.exitCode = 1;
      return [{ filePath, error: error instanceof Error ? error.message : String(error) }];
    });
    for (const record of records) {
      console.log(JSON.stringify(record));
    }
  }
}

void inspectFiles(process.argv.slice(2));
