import { format, resolveConfig } from 'prettier';
import { DATASHEET_NAMES, readDatasheet } from '../../generators/looks/film/datasheet';
import { fitStock } from '../../generators/looks/film/fitStock';
import { writeOutputFile } from '../../generators/writeOutputFile';
import { runMain } from './runMain';

const OUTPUT_PATH = 'generators/looks/film/stocks.json';
const DECIMAL_COUNT = 4;

runMain(async () => {
  const directory = process.argv.at(2);
  if (!directory) throw new Error('Usage: npm run generate:film -- <datasheet directory>');
  const stocks = Object.entries(DATASHEET_NAMES).map(([id, name]) => [id, fitStock(readDatasheet(directory, name))]);
  const json = JSON.stringify(Object.fromEntries(stocks), (_key, value: unknown) =>
    typeof value === 'number' ? Number(value.toFixed(DECIMAL_COUNT)) : value,
  );
  await writeOutputFile(OUTPUT_PATH, await format(json, { ...(await resolveConfig(OUTPUT_PATH)), parser: 'json' }));
  return 0;
});
