import { useMutation } from "@tanstack/react-query";
import { useAccount } from "@ysr/client";
import { makeWorkbook } from "@ysr/client/workbooks";
import { ErrorCard, List, ListRow, Sheet, Spinner } from "@ysr/ui";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { shareWorkbook } from "@/platform/share-workbook";
import { type CsvRow, shareCsv } from "./csv";
import { errorMessage } from "./errors";
import { fileNameOf } from "./file-name";

const icons = { xlsx: FileSpreadsheet, csv: FileText };

interface ExportSheetProps {
  fileName: string;
  /** The first row holds the headings. */
  makeRows: () => readonly CsvRow[];
  onClose: () => void;
}

/** Saves a table as a workbook, which the server writes, or as CSV, which needs no connection. */
export function ExportSheet({ fileName, makeRows, onClose }: ExportSheetProps): ReactNode {
  const { api } = useAccount();
  const { mutate, isPending, variables, error } = useMutation({
    async mutationFn(format: keyof typeof icons) {
      if (format === "csv") return shareCsv(fileName, makeRows());
      return shareWorkbook(`${fileNameOf(fileName)}.xlsx`, await makeWorkbook(api, makeRows()));
    },
  });
  return (
    <Sheet open title={t("stats.csv.export")} onClose={onClose}>
      <List>
        {(["xlsx", "csv"] as const).map((format) => (
          <ListRow
            key={format}
            icon={icons[format]}
            title={t(`stats.csv.formats.${format}`)}
            subtitle={t(`stats.csv.hints.${format}`)}
            trailing={isPending && variables === format && <Spinner />}
            onPress={() => isPending || mutate(format, { onSuccess: onClose })}
          />
        ))}
      </List>
      {error && <ErrorCard message={errorMessage(error)} />}
    </Sheet>
  );
}
