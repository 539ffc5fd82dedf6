import { rateSchema } from '@mbt/contracts';
import { withContext, type Commands } from '../commands/operator';
import { parseInput } from '../http/parse-input';
import { listOperatorRates, setOperatorRate } from './store';

export const rateCommands: Commands = (program) => {
  program
    .command('set-rate <from> <to> <rate>')
    .description('publish an exchange rate: "set-rate EUR GBP 0.85" means 1 EUR = 0.85 GBP')
    .action((from: string, to: string, rate: string) =>
      withContext(async ({ db, now }) => {
        const input = { from: from.toUpperCase(), to: to.toUpperCase(), rate, asOf: now().toISOString() };
        await setOperatorRate(db, parseInput(rateSchema, input));
        console.log(`1 ${input.from} = ${rate} ${input.to}`);
      }),
    );

  program
    .command('list-rates')
    .description('show the published exchange rates')
    .action(() => withContext(async ({ db }) => console.table(await listOperatorRates(db))));
};
