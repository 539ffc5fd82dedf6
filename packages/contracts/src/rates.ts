import { z } from 'zod';
import { currencyCodeSchema, limitedDecimal } from './values';

export const rateSchema = z
  .object({
    from: currencyCodeSchema,
    to: currencyCodeSchema,
    rate: limitedDecimal('rate'),
    asOf: z.iso.datetime({ offset: true }),
  })
  .refine(({ from, to }) => from !== to, { path: ['to'], error: 'Use two different currencies' });

export interface RatesReply {
  rates: z.infer<typeof rateSchema>[];
}
