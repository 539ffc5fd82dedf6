import { createContext, use, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { dark, light, onBrand } from './palette';

const ColorsContext = createContext(light);

export const useColors = () => use(ColorsContext);

export function SystemColors({ children }: PropsWithChildren) {
  return <ColorsContext value={useColorScheme() === 'dark' ? dark : light}>{children}</ColorsContext>;
}

/** Everything inside takes the colours that read on the brand field. */
export function BrandColors({ children }: PropsWithChildren) {
  const base = useColors();
  const colors = useMemo(() => onBrand(base), [base]);
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}
