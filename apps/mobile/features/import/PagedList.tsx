import { Button, List } from "@ysr/ui";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";

const firstPage = 12;
const nextPages = 50;

interface PagedListProps<Item> {
  items: readonly Item[];
  children: (item: Item, index: number) => ReactNode;
}

/** A file can have thousands of rows. */
export function PagedList<Item>({ items, children }: PagedListProps<Item>): ReactNode {
  const [shown, setShown] = useState(firstPage);
  if (items.length === 0) return null;
  return (
    <>
      <List>{items.slice(0, shown).map(children)}</List>
      {items.length > shown && (
        <Button variant="ghost" compact onPress={() => setShown(shown + nextPages)}>
          {t("common.showMore")}
        </Button>
      )}
    </>
  );
}
