import type { Draft } from '@mbt/domain';
import type { Href } from 'expo-router';
import { draftParams } from '@/features/bets/draft/draft-params';

export const calculatorHref = (draft: Draft): Href => ({ pathname: '/calculator/[type]', params: draftParams(draft) });
