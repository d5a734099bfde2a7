import {
  type ComponentRef,
  createContext,
  type ReactNode,
  type Ref,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { ScrollView, type StyleProp, View, type ViewStyle } from "react-native";

type ViewRef = ComponentRef<typeof View>;
export type ScrollRef = ComponentRef<typeof ScrollView>;

const MARGIN = 24;
const unseen: ViewStyle = { position: "absolute", top: 0, width: 1, height: 1 };
const grow: ViewStyle = { flexGrow: 1 };

const ErrorViews = createContext(new Set<ViewRef>());
const areas = new Set<() => Promise<void>>();

/** Scrolls each screen and sheet that shows a field's error to the topmost one. */
export function scrollToError(): void {
  for (const scroll of areas) void scroll();
}

/** Marks the top of a field in error for `scrollToError`. */
export function ErrorAnchor(): ReactNode {
  const errors = use(ErrorViews);
  const anchor = useRef<ViewRef>(null);
  useEffect(() => {
    const view = anchor.current;
    if (!view) return undefined;
    errors.add(view);
    return () => void errors.delete(view);
  }, [errors]);
  return <View ref={anchor} collapsable={false} style={unseen} />;
}

function topOf(view: ViewRef, within: ViewRef): Promise<number> {
  return new Promise((resolve) => view.measureLayout(within, (_left, top) => resolve(top)));
}

interface ScrollAreaProps {
  ref?: Ref<ScrollRef> | undefined;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The scrolling part of a screen or a sheet. */
export function ScrollArea({ ref, style, children }: ScrollAreaProps): ReactNode {
  const scroller = useRef<ScrollRef>(null);
  const content = useRef<ViewRef>(null);
  const [errors] = useState(() => new Set<ViewRef>());
  useImperativeHandle<ScrollRef | null, ScrollRef | null>(ref, () => scroller.current, []);

  useEffect(() => {
    async function scroll(): Promise<void> {
      const within = content.current;
      if (!within || errors.size === 0) return;
      const tops = await Promise.all([...errors].map((view) => topOf(view, within)));
      scroller.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - MARGIN), animated: false });
    }
    areas.add(scroll);
    return () => void areas.delete(scroll);
  }, [errors]);

  return (
    <ScrollView ref={scroller} style={style} contentContainerStyle={grow} keyboardShouldPersistTaps="handled">
      <View ref={content} collapsable={false} style={grow}>
        <ErrorViews value={errors}>{children}</ErrorViews>
      </View>
    </ScrollView>
  );
}
