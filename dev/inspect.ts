import { en } from '../src/i18n/en';
import { FileError } from '../src/transfer/fileText';
import { parseOptions } from './inspect/options';
import { inspectSpreadsheet } from './inspect/spreadsheet';

async function inspectFile() {
  const { output, leftOut } = await inspectSpreadsheet(parseOptions(process.argv.slice(2)));
  for (const description of leftOut) console.error(`Left out: ${description}`);
  console.log(JSON.stringify(output, null, 2));
}

inspectFile().catch((error: Error) => {
  console.error(
    error instanceof FileError ? en.fileErrors[error.reason](error.detail) : error.message,
  );
  process.exitCode = 1;
});
