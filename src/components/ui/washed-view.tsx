import type { ReactNode } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Fade } from './fade';
import { gradient } from './gradient';
import { FADE_MS } from './motion';

type Props = ViewProps & { wash: string | undefined };

/** `fading` is the colour on its way in or out, and `from` the opacity that it set out with. */
type Shown = { wash?: string; fading?: string; from?: number };

const washStyle = (colour: string): ViewStyle => gradient(`linear-gradient(to bottom, ${colour}42, ${colour}00)`);

function next(shown: Shown, wash: string | undefined): Shown {
  const switched = !wash !== !shown.wash;
  if (!switched && !shown.fading)
    return { wash };
  return { wash, fading: wash ?? shown.wash, from: shown.from ?? (wash ? 0 : 1) };
}

/** A tile's surface, with a colour that runs out from its top. Only while that fades in or out does it take a view of its own. */
export function WashedView({ wash, className = '', style, children, ...props }: Props): ReactNode {
  const [shown, setShown] = useState<Shown>({ wash });
  if (shown.wash !== wash)
    setShown(next(shown, wash));

  useEffect(() => {
    if (!shown.fading)
      return;
    const timer = setTimeout(setShown, FADE_MS, { wash: shown.wash });
    return () => clearTimeout(timer);
  }, [shown]);

  const { fading, from } = shown;
  const background = /(?:^|\s)bg-/.test(className) ? '' : 'bg-tile';
  const atRest = wash && !fading ? washStyle(wash) : undefined;
  return (
    <View {...props} className={`${background} ${fading ? 'overflow-hidden' : ''} ${className}`} style={[style, atRest]}>
      {fading ? <Fade from={from} opacity={wash ? 1 : 0} style={washStyle(fading)} /> : null}
      {children}
    </View>
  );
}
