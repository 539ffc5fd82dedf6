import { z } from 'zod';

export const currencyCodeSchema = z.string().regex(/^[A-Z]{3}$/, 'Use a currency code such as GBP');

export const rateSchema = z
  .object({
    from: currencyCodeSchema,
    to: currencyCodeSchema,
    rate: z
      .string()
      .max(40)
      .regex(/^(?=.*[1-9])\d+(\.\d+)?$/, 'Use a decimal number above zero'),
    asOf: z.iso.datetime({ offset: true }),
  })
  .refine(({ from, to }) => from !== to, { path: ['to'], error: 'Use two different currencies' });

export interface RatesReply {
  rates: z.infer<typeof rateSchema>[];
}
