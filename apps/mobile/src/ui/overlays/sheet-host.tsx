import {
  createContext,
  use,
  useCallback,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { outOfReach } from '../basics/keyboard-support';
import { layout } from '../screens/layout';
import { SheetExit } from './sheet-exit';

type Layers = Record<string, ReactNode>;

const LayersContext = createContext<Dispatch<SetStateAction<Layers>>>(() => {
  throw new Error('A Sheet needs a SheetHost above it.');
});

/** Where a sheet says how tall it stands, for its exit to start from. */
export const SheetHeightContext = createContext((_height: number) => {});

/** Draws sheets over its children, and puts whatever is under the top one out of reach. */
export function SheetHost({ children }: PropsWithChildren) {
  const [layers, setLayers] = useState<Layers>({});
  const [lastHeight, setLastHeight] = useState(0);
  const forgetHeight = useCallback(() => setLastHeight(0), []);
  const open = Object.entries(layers);
  return (
    <LayersContext value={setLayers}>
      <View {...outOfReach(open.length > 0)} collapsable={false} style={layout.fill}>
        {children}
      </View>
      {open.map(([id, layer], index) => (
        <View key={id} {...outOfReach(index < open.length - 1)} collapsable={false} style={styles.layer}>
          <SheetHeightContext value={setLastHeight}>{layer}</SheetHeightContext>
        </View>
      ))}
      {open.length === 0 && lastHeight > 0 && <SheetExit height={lastHeight} onGone={forgetHeight} />}
    </LayersContext>
  );
}

/** Moves its children to the host before the frame is painted. Any later, and a text field's caret would jump. */
export function SheetLayer({ children }: PropsWithChildren) {
  const id = useId();
  const setLayers = use(LayersContext);
  useLayoutEffect(() => setLayers((layers) => ({ ...layers, [id]: children })), [children, id, setLayers]);
  useLayoutEffect(() => () => setLayers(({ [id]: _closed, ...others }) => others), [id, setLayers]);
  return null;
}

const styles = StyleSheet.create({ layer: { position: 'absolute', inset: 0, overflow: 'hidden' } });
