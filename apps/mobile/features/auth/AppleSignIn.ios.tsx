import { useMutation } from "@tanstack/react-query";
import { ApiError, fetchAppleNonce, signInWithApple, useClient } from "@ysr/client";
import { nameSchema } from "@ysr/rules";
import { ErrorCard, Loading, radius } from "@ysr/ui";
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  formatFullName,
  signInAsync,
} from "expo-apple-authentication";
import { type ReactNode, useRef } from "react";
import { useColorScheme } from "react-native";
import { t } from "@/locales";
import { errorMessage } from "../common/errors";

function isCancelled(error: Error): boolean {
  return "code" in error && error.code === "ERR_REQUEST_CANCELED";
}

function failureText(error: Error): string {
  return error instanceof ApiError && error.status !== 401 ? errorMessage(error) : t("auth.appleFailed");
}

export function AppleSignIn(): ReactNode {
  const client = useClient();
  const isDark = useColorScheme() === "dark";
  // Apple tells the name only once, so it is kept for a retry.
  const name = useRef<string>(undefined);

  async function signIn(): Promise<void> {
    const nonce = await fetchAppleNonce(client.api);
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      nonce,
      requestedScopes: [AppleAuthenticationScope.FULL_NAME],
    });
    name.current ??= nameSchema.safeParse(fullName && formatFullName(fullName)).data;
    const displayName = name.current ?? t("auth.unnamed");
    const proof = { identityToken, authorizationCode, displayName };
    await client.adopt(await signInWithApple(client.api, proof));
  }

  const { mutate, isPending, error } = useMutation({ mutationFn: signIn });
  if (isPending) return <Loading />;
  return (
    <>
      {error && !isCancelled(error) ? (
        <ErrorCard message={failureText(error)} onRetry={() => mutate()} />
      ) : null}
      <AppleAuthenticationButton
        buttonType={AppleAuthenticationButtonType.SIGN_IN}
        buttonStyle={isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
        cornerRadius={radius.md}
        style={{ height: 48 }}
        onPress={() => mutate()}
      />
    </>
  );
}
