import { useSession } from "@ysr/client";
import { Button, Card, EmptyState, ErrorCard, Heading, Loading, Screen, Text } from "@ysr/ui";
import { useLocalSearchParams } from "expo-router";
import Unlink from "lucide-react-native/icons/unlink";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { AppleSignIn } from "@/features/auth/AppleSignIn";
import { RegisterForm } from "@/features/auth/RegisterForm";
import { SignInForm } from "@/features/auth/SignInForm";
import { errorMessage } from "@/features/common/errors";
import { startAt } from "@/features/common/navigation";
import { OperatorLinks } from "@/features/plan/OperatorLinks";
import { useInvitation } from "@/features/team-select/useInvitation";

const leave = (): void => startAt("/");

function Credentials({ onSignedIn }: { onSignedIn: () => void }): ReactNode {
  const [hasAccount, setHasAccount] = useState(false);
  return (
    <>
      {hasAccount ? (
        <SignInForm submitLabel={t("invitations.join.signIn")} autoFocus onSignedIn={onSignedIn} />
      ) : (
        <RegisterForm submitLabel={t("invitations.join.register")} autoFocus onSignedIn={onSignedIn} />
      )}
      <AppleSignIn />
      <Button variant="ghost" compact onPress={() => setHasAccount(!hasAccount)}>
        {t(hasAccount ? "invitations.join.needAccount" : "invitations.join.haveAccount")}
      </Button>
      <OperatorLinks />
    </>
  );
}

function Invitation({ secret }: { secret: string }): ReactNode {
  const session = useSession();
  const { preview, isDead, failure, isJoining, join, reload } = useInvitation(secret);
  if (isDead) {
    return (
      <EmptyState icon={Unlink} title={t("invitations.join.dead")} message={t("invitations.join.deadHint")}>
        <Button variant="secondary" onPress={leave}>
          {t("invitations.join.openApp")}
        </Button>
      </EmptyState>
    );
  }
  if (!preview) return failure ? <ErrorCard message={errorMessage(failure)} onRetry={reload} /> : <Loading />;
  return (
    <>
      <Card variant="navy" gap="sm">
        <Heading variant="figure" color="on-navy">
          {t("invitations.join.title", { name: preview.teamName })}
        </Heading>
        <Text variant="small" color="on-navy">
          {t(`invitations.join.${preview.role}`)}
        </Text>
      </Card>
      {session.status === "signedIn" ? (
        <>
          {failure ? <ErrorCard message={errorMessage(failure)} /> : null}
          <Button loading={isJoining} onPress={join}>
            {t("teams.joinSubmit")}
          </Button>
          <Text variant="note" color="muted" textAlign="center">
            {t("invitations.join.as", { name: session.user.displayName })}
          </Text>
        </>
      ) : (
        <Credentials onSignedIn={join} />
      )}
    </>
  );
}

/** Where an invitation link leads, whether or not anyone is signed in. */
export function JoinScreen(): ReactNode {
  const { "#": secret = "" } = useLocalSearchParams<{ "#"?: string }>();
  const isStarting = useSession().status === "changing";
  return (
    <Screen title={t("common.appName")} onBack={leave}>
      {isStarting ? <Loading /> : <Invitation key={secret} secret={secret} />}
    </Screen>
  );
}
