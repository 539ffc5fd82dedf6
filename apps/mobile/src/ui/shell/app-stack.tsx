import { Stack } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { SheetHost } from '../overlays/sheet-host';
import { ScreenBoundary } from './screen-boundary';

// From iOS 26 a drag anywhere would go back, even one that reads a chart or closes a swiped row.
const screenOptions = { headerShown: false, fullScreenGestureEnabled: false };
const screenLayout = ({ children }: PropsWithChildren) => <ScreenBoundary>{children}</ScreenBoundary>;

/** A headerless stack with its own sheet host, so that sheets see whatever providers wrap it. */
export function AppStack({ children }: PropsWithChildren) {
  return (
    <ScreenBoundary>
      <SheetHost>
        <Stack screenOptions={screenOptions} screenLayout={screenLayout}>
          {children}
        </Stack>
      </SheetHost>
    </ScreenBoundary>
  );
}
