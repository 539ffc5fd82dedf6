import { createHash, createHmac } from 'node:crypto';
import type { Context } from '../context';

export const digest = (text: string): string => createHash('sha256').update(text).digest('base64url');

/** A digest that only this server can make. `purpose` keeps one use from standing in for another. */
export const keyedDigest = ({ signingSecret }: Context, purpose: string, text: string): string =>
  createHmac('sha256', signingSecret).update(`${purpose}:${text}`).digest('base64url');
