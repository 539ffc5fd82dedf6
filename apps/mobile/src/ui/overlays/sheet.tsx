import { useIsFocused } from 'expo-router';
import { useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { SheetLayer } from './sheet-host';
import { SheetPanel, type SheetContent } from './sheet-panel';
import { clearGoodNews } from './toast';

export type SheetProps = SheetContent & { open: boolean };

/** Its children are drawn at the navigator's host, so they see the app's providers but not the screen's own. */
export function Sheet({ open, ...content }: SheetProps) {
  return open ? <OpenSheet {...content} /> : null;
}

function OpenSheet(content: SheetContent) {
  useLayoutEffect(() => {
    Keyboard.dismiss();
    clearGoodNews();
  }, []);
  if (!useIsFocused()) return null;
  return (
    <SheetLayer>
      <SheetPanel {...content} />
    </SheetLayer>
  );
}
