import { createContext, useState, type PropsWithChildren } from 'react';
import type { TextInput } from 'react-native';

const FOLLOWING = 4;

const follows = (earlier: TextInput, later: TextInput) => Boolean(earlier.compareDocumentPosition(later) & FOLLOWING);

/** The text inputs of one page or sheet. Fields come and go with the bet type, so their order is read when it is needed. */
export function createInputChain() {
  const inputs = new Set<TextInput>();
  return {
    join(input: TextInput) {
      inputs.add(input);
      return () => void inputs.delete(input);
    },
    focused: () => [...inputs].find((input) => input.isFocused()),
    /** Focuses the next input, or puts the keyboard away after the last. */
    moveOn(from: TextInput) {
      const [next] = [...inputs].filter((input) => follows(from, input)).sort((a, b) => (follows(a, b) ? -1 : 1));
      if (next) next.focus();
      else from.blur();
    },
  };
}

export const InputChainContext = createContext<ReturnType<typeof createInputChain> | null>(null);

export function InputChain({ children }: PropsWithChildren) {
  const [chain] = useState(createInputChain);
  return <InputChainContext value={chain}>{children}</InputChainContext>;
}
