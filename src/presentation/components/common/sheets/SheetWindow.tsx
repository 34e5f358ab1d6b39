import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type SetStateAction,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SheetModal, type SheetWindowProps } from './SheetModal';

type Layers = Map<string, SheetWindowProps>;
type SetLayers = Dispatch<SetStateAction<Layers>>;

const OutermostContext = createContext<SetLayers | undefined>(undefined);

/**
 * Only the outermost sheet is a `Modal`: iOS can freeze when one closes together with one that it
 * presents. A sheet inside it is drawn over it, and so sees only the outermost's contexts.
 */
export function SheetWindow(props: SheetWindowProps) {
  const setLayers = use(OutermostContext);
  return setLayers ? <Inner {...props} setLayers={setLayers} /> : <Outermost {...props} />;
}

function Outermost(own: SheetWindowProps) {
  const [inner, setInner] = useState<Layers>(new Map());
  const layers = [['outermost', own] as const, ...inner];
  const top = layers.at(-1)?.[1] ?? own;
  return (
    <SheetModal title={top.title} onClose={top.onClose}>
      <OutermostContext value={setInner}>
        {layers.map(([id, layer]) => (
          // Not flattened, or covering it would move its views and lose their scroll and focus.
          <View
            key={id}
            collapsable={false}
            aria-hidden={layer !== top}
            style={StyleSheet.absoluteFill}
          >
            {layer.children}
          </View>
        ))}
      </OutermostContext>
    </SheetModal>
  );
}

function Inner({
  title,
  onClose,
  children,
  setLayers,
}: SheetWindowProps & { setLayers: SetLayers }) {
  const id = useId();
  useLayoutEffect(() => {
    setLayers((layers) => new Map(layers).set(id, { title, onClose, children }));
  }, [id, setLayers, title, onClose, children]);
  useLayoutEffect(() => {
    // Typing must not go on in the sheet that this one covers.
    Keyboard.dismiss();
    return () => setLayers((layers) => new Map([...layers].filter(([other]) => other !== id)));
  }, [id, setLayers]);
  return null;
}
