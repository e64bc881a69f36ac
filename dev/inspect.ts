import { en } from '../src/i18n/en';
import { FileError } from '../src/transfer/inputFile';
import { detectDiaryFormat, inspectDiaryFile } from './inspect/diaryFile';
import { parseOptions } from './inspect/options';
import { inspectSpreadsheet } from './inspect/spreadsheet';

async function inspectFile() {
  const options = parseOptions(process.argv.slice(2));
  const diaryFormat = await detectDiaryFormat(options.path);
  const { output, leftOut } = diaryFormat
    ? await inspectDiaryFile(diaryFormat, options)
    : await inspectSpreadsheet(options);
  for (const description of leftOut) console.error(`Left out: ${description}`);
  console.log(JSON.stringify(output, null, 2));
}

inspectFile().catch((error: Error) => {
  console.error(
    error instanceof FileError ? en.fileErrors[error.reason](error.detail) : error.message,
  );
  process.exitCode = 1;
});
