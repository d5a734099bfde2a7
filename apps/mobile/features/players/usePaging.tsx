import { Button } from "@ysr/ui";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";

const FURTHER_ROWS = 25;

/** How many rows a list shows, and the button that shows more of its `total`. */
export function usePaging(atFirst: number): { rows: number; more: (total: number) => ReactNode } {
  const [rows, setRows] = useState(atFirst);
  const more = (total: number): ReactNode =>
    total > rows && (
      <Button variant="ghost" compact onPress={() => setRows(rows + FURTHER_ROWS)}>
        {t("players.page.more")}
      </Button>
    );
  return { rows, more };
}
