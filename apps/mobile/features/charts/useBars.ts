import { type ComponentType, startTransition, useEffect, useState } from "react";
import type { BarsProps } from "./Bars";

interface Loaded {
  Bars?: ComponentType<BarsProps>;
}

/** The bars, once their library has loaded. Under `lazy`, React would hold them back for 300 ms. */
export function useBars(): Loaded {
  const [loaded, setLoaded] = useState<Loaded>({});
  useEffect(() => {
    import("./Bars").then(
      ({ Bars }) => startTransition(() => setLoaded({ Bars })),
      // A browser that lost its signal before fetching them still shows the totals.
      () => undefined,
    );
  }, []);
  return loaded;
}
