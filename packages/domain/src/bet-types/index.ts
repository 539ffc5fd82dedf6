import type { Plan } from './description';
import { eachWay } from './each-way';
import { earlyPayout } from './early-payout';
import type { Figures } from './fields';
import { freeSNR } from './free-snr';
import { freeSR } from './free-sr';
import { qualifying } from './qualifying';
import { sequential } from './sequential';
import { unwantedLay } from './unwanted-lay';
import { value } from './value';

/** In the order of the calculator list. A new type is one file, named here. */
export const BET_TYPES = { qualifying, freeSNR, freeSR, earlyPayout, sequential, unwantedLay, eachWay, value };

export type BetType = keyof typeof BET_TYPES;
export const BET_TYPE_IDS = Object.keys(BET_TYPES) as BetType[];
export const isBetType = (id: unknown): id is BetType => BET_TYPE_IDS.includes(id as BetType);

/** A bet's type and numbers, without its accounts or dates. */
export type Terms = Figures & { type: BetType };

export const planOf = (terms: Terms): Plan => BET_TYPES[terms.type].plan(terms);
