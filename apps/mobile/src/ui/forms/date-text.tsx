import { Txt } from '../basics/txt';
import { layout } from '../screens/layout';

// The most that fits half a phone's width at body size. "Tomorrow 15:00" is longer.
const BODY_LETTERS = 12;

export function DateText({ text, empty }: { text: string; empty: boolean }) {
  return (
    <Txt
      aria-hidden
      variant={text.length > BODY_LETTERS ? 'secondary' : 'body'}
      weight={empty ? 'regular' : 'semibold'}
      tone={empty ? 'secondary' : 'text'}
      style={layout.fill}
    >
      {text}
    </Txt>
  );
}
