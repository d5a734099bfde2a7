import { useMutation } from "@tanstack/react-query";
import { useOpenTeam } from "@ysr/client";
import type { Entitlement, ProductId } from "@ysr/rules";

export interface Order {
  name: ProductId | "restore" | "cancel" | "expire" | "fail";
  place: () => Promise<Entitlement>;
}

export interface Orders {
  /** The props of a button that places this order. One order runs at a time. */
  buttonFor: (order: Order) => { disabled: boolean; loading: boolean; onPress: () => void };
  /** The last order, once it has ended. */
  outcome?: { order: Order; entitlement?: Entitlement; error: Error | null; retry: () => void };
}

export function useOrders(): Orders {
  const team = useOpenTeam();
  const { mutate, isPending, error, data, variables } = useMutation({
    mutationFn: ({ place }: Order) => place(),
    // Also after a failure, since an order whose answer was lost may have gone through.
    onSettled: () => team.sync().catch(() => undefined),
  });
  return {
    buttonFor: (order) => ({
      disabled: isPending,
      loading: isPending && variables.name === order.name,
      onPress: () => mutate(order),
    }),
    outcome:
      variables && !isPending
        ? { order: variables, entitlement: data, error, retry: () => mutate(variables) }
        : undefined,
  };
}
