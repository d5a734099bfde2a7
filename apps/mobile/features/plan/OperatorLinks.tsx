import { useQuery } from "@tanstack/react-query";
import { fetchServerFacts, useClient } from "@ysr/client";
import { Button, Row } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { openLink } from "./open-link";

const names = ["privacy", "terms", "support"] as const;

/** The privacy policy, terms and contact of whoever runs the server. Shows those that it has set. */
export function OperatorLinks(): ReactNode {
  const { api } = useClient();
  const { data } = useQuery({
    queryKey: ["operatorLinks"],
    queryFn: () => fetchServerFacts(api),
  });
  const buttons = names.flatMap((name) => {
    const url = data?.links?.[name];
    if (!url) return [];
    return (
      <Button key={name} role="link" variant="ghost" compact onPress={() => openLink(url)}>
        {t(`plan.links.${name}`)}
      </Button>
    );
  });
  if (buttons.length === 0) return null;
  return (
    <Row justifyContent="center" flexWrap="wrap">
      {buttons}
    </Row>
  );
}
