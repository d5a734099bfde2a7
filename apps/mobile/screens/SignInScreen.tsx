import { useSession } from "@ysr/client";
import { Button, Notice, Row, Screen, Text } from "@ysr/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { OperatorLinks } from "@/features/plan/OperatorLinks";
import { AppleSignIn } from "@/features/auth/AppleSignIn";
import { SignInForm } from "@/features/auth/SignInForm";
import { Welcome } from "@/features/auth/Welcome";

export function SignInScreen(): ReactNode {
  const session = useSession();
  return (
    <Screen>
      <Welcome />
      {session.status === "signedOut" && session.expired && <Notice>{t("common.errors.signedOut")}</Notice>}
      {session.status === "signedOut" && session.deleted && <Notice>{t("account.delete.done")}</Notice>}
      <SignInForm submitLabel={t("auth.signIn")} />
      <AppleSignIn />
      <Row justifyContent="center" flexWrap="wrap">
        <Text variant="small" color="muted">
          {t("auth.newHere")}
        </Text>
        <Button variant="ghost" compact onPress={() => router.push("/register")}>
          {t("auth.register")}
        </Button>
      </Row>
      <Button variant="ghost" compact onPress={() => router.push("/recover")}>
        {t("auth.forgot")}
      </Button>
      <OperatorLinks />
    </Screen>
  );
}
