import { scrollToError } from "@ysr/ui";
import { useEffect, useState } from "react";

/** `refuse` scrolls to the first error, once the errors that the same tap reveals have been drawn. */
export function useRefusal(): { wasRefused: boolean; refuse: () => void } {
  const [refusals, setRefusals] = useState(0);
  useEffect(() => {
    if (refusals > 0) scrollToError();
  }, [refusals]);
  return { wasRefused: refusals > 0, refuse: () => setRefusals(refusals + 1) };
}
