import { Screen } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { RegisterForm } from "@/features/auth/RegisterForm";
import { goBack } from "@/features/common/navigation";

export function RegisterScreen(): ReactNode {
  return (
    <Screen title={t("auth.register")} onBack={() => goBack("/sign-in")}>
      <RegisterForm submitLabel={t("auth.register")} />
    </Screen>
  );
}
