import { confirm } from '@/ui';

/** For voiding a bet that used a free bet. True means unlink it. Closing the dialog keeps the link. */
export const askIfFreeBetReturned = (): Promise<boolean> =>
  confirm({
    title: 'Did the free bet come back?',
    message: 'Some bookmakers return a free bet when its bet is void. If yours did, it goes back in your list.',
    confirmLabel: 'It came back',
    cancelLabel: 'It’s gone',
  });
