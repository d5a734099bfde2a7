import { Button, Row } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";

interface SaveButtonsProps {
  failure: ReactNode;
  busy: boolean;
  /** Nothing is typed yet, as in the fresh form that the second half of a double tap lands on. */
  isBlank: boolean;
  onSave: () => void;
  onSaveAndAdd: (() => void) | undefined;
  children?: ReactNode;
}

/** A form's footer. */
export function SaveButtons({
  failure,
  busy,
  isBlank,
  onSave,
  onSaveAndAdd,
  children,
}: SaveButtonsProps): ReactNode {
  return (
    <>
      {failure}
      {children}
      <Row gap="sm" alignItems="stretch">
        {onSaveAndAdd && (
          <Button
            variant="secondary"
            compact
            flexShrink={1}
            disabled={busy || isBlank}
            onPress={onSaveAndAdd}
          >
            {t("common.saveAndAdd")}
          </Button>
        )}
        <Button flexGrow={1} minWidth={96} loading={busy} onPress={onSave}>
          {t("common.save")}
        </Button>
      </Row>
    </>
  );
}
