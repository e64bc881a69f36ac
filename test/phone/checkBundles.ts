import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const HERMES_MAGIC_HEX = 'c61fbc03c103191f';
const FORBIDDEN_SOURCE = /^\/(dev|test|bench)\//;
const REQUIRED_SOURCE = '/src/phone/ChartSurface.tsx';

const expectedFormat = process.argv.includes('--no-bytecode') ? 'JavaScript' : 'Hermes bytecode';
const readExportedFile = (path) => readFileSync(`build/phone/${path}`);
const { fileMetadata } = JSON.parse(readExportedFile('metadata.json'));

/** The source map of a JavaScript bundle is an index map, with `sections` instead of `sources`. */
const listSources = ({ sources, sections }) =>
  sources ?? sections.flatMap(({ map }) => map.sources);

for (const platform of ['ios', 'android']) {
  const bundlePath = fileMetadata[platform].bundle;
  const bundle = readExportedFile(bundlePath);
  const sources = listSources(JSON.parse(readExportedFile(`${bundlePath}.map`)));
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  const format =
    bundle.toString('hex', 0, 8) === HERMES_MAGIC_HEX ? 'Hermes bytecode' : 'JavaScript';

  assert(format === expectedFormat, `${bundlePath} is not ${expectedFormat}`);
  // Also verifies that source paths have the format that FORBIDDEN_SOURCE assumes.
  assert(sources.includes(REQUIRED_SOURCE), `${bundlePath} does not contain ${REQUIRED_SOURCE}`);
  assert(forbiddenSources.length === 0, `${bundlePath} contains ${forbiddenSources.join(', ')}`);

  const sizeMb = (bundle.length / 1e6).toFixed(2);
  console.log(`${platform}: ${sizeMb} MB of ${format} from ${sources.length} modules`);
}
