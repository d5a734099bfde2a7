import type { ImportSource } from "@ysr/client/imports";
import { importLimits } from "@ysr/rules/import/contract";
import { Button, Column, ErrorCard, Text, TextField } from "@ysr/ui";
import { getDocumentAsync } from "expo-document-picker";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { discardPicked } from "@/platform/photo-files";
import { formPartOf } from "@/platform/picked-file";
import { errorMessage } from "../common/errors";
import { faultMessage } from "./words";

export interface PickedSource extends ImportSource {
  /** The picker's own copy of a file, to discard once it is no longer needed. */
  uri?: string;
}

interface SourcePickerProps {
  pasted: string;
  onPaste: (text: string) => void;
  onPick: (source: PickedSource) => void;
}

export function SourcePicker({ pasted, onPaste, onPick }: SourcePickerProps): ReactNode {
  const [failure, setFailure] = useState<string>();

  async function chooseFile(): Promise<void> {
    setFailure(undefined);
    // Any type may be chosen, since phones give a CSV many types or none. The server goes by the content.
    const [file] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!file) return;
    if ((file.size ?? 0) <= importLimits.bytes)
      return onPick({ name: file.name, content: formPartOf(file), uri: file.uri });
    discardPicked(file.uri);
    setFailure(/\.zip$/i.test(file.name) ? t("import.zipTooLarge") : faultMessage("too_large"));
  }

  return (
    <>
      <Text>{t("import.intro")}</Text>
      <Column gap="sm">
        <Button
          icon={FileSpreadsheet}
          onPress={() => chooseFile().catch((error: unknown) => setFailure(errorMessage(error)))}
        >
          {t("import.choose")}
        </Button>
        <Text variant="note" color="muted" textAlign="center">
          {t("import.formats")}
        </Text>
      </Column>
      {failure && <ErrorCard message={failure} />}
      <TextField
        label={t("import.paste")}
        hint={t("import.pasteHint")}
        value={pasted}
        onChange={onPaste}
        multiline
        numberOfLines={5}
        autoCorrect={false}
        autoCapitalize="none"
      />
      {pasted.trim() !== "" && (
        <Button variant="secondary" onPress={() => onPick({ name: "", content: pasted })}>
          {t("import.readPasted")}
        </Button>
      )}
    </>
  );
}
