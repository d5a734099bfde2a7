import { Screen } from "@ysr/ui";
import { type ReactNode, useEffect, useState } from "react";
import { addScreenTexts, t } from "@/locales";
import { importTexts as en } from "@/locales/en/import";
import { importTexts as ja } from "@/locales/ja/import";
import { discardPicked } from "@/platform/photo-files";
import { goBack } from "@/features/common/navigation";
import { Preview } from "@/features/import/Preview";
import { RecentImports } from "@/features/import/RecentImports";
import { type PickedSource, SourcePicker } from "@/features/import/SourcePicker";

addScreenTexts("import", { en, ja });

export function ImportScreen(): ReactNode {
  const [pasted, setPasted] = useState("");
  const [source, setSource] = useState<PickedSource>();
  const uri = source?.uri;
  useEffect(() => (uri ? () => discardPicked(uri) : undefined), [uri]);

  if (source) return <Preview source={source} onBack={() => setSource(undefined)} />;
  return (
    <Screen title={t("common.import")} onBack={() => goBack("/team")}>
      <SourcePicker pasted={pasted} onPaste={setPasted} onPick={setSource} />
      <RecentImports />
    </Screen>
  );
}
