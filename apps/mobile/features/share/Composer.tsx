import type { Photo } from "@ysr/rules";
import { Button, Card, Column, ErrorCard, Loading, Row, Screen, Section, SwitchRow, Text } from "@ysr/ui";
import Copy from "lucide-react-native/icons/copy";
import Images from "lucide-react-native/icons/images";
import MessageSquare from "lucide-react-native/icons/message-square";
import { type ReactNode, useState } from "react";
import { Image, View } from "react-native";
import { t } from "@/locales";
import { pictureActions } from "@/platform/share-picture";
import { canShareText, shareText } from "@/platform/share-text";
import { copy } from "../common/copy";
import { toastError } from "../common/errors";
import { goBack } from "../common/navigation";
import { pictureIcons, useSendPicture } from "../common/useSendPicture";
import { Camera, type Shot } from "./Camera";
import { chatText, latestLines, type Poster } from "./poster";

const frame = {
  width: "100%",
  maxWidth: 420,
  alignSelf: "center",
  borderRadius: 16,
  overflow: "hidden",
} as const;

function Preview({ shot, onRetry }: { shot: Shot | undefined; onRetry: () => void }): ReactNode {
  if (shot && "problem" in shot) return <ErrorCard message={t(`share.${shot.problem}`)} onRetry={onRetry} />;
  return (
    <View style={[frame, { aspectRatio: shot?.shape ?? 1 }]}>
      {shot ? (
        <Image
          accessible
          aria-label={t("share.preview")}
          role="img"
          source={{ uri: shot.uri }}
          style={{ flex: 1 }}
        />
      ) : (
        <Loading caption={t("share.making")} />
      )}
    </View>
  );
}

function ChatText({ text }: { text: string }): ReactNode {
  return (
    <Section title={t("share.text")}>
      <Card>
        <Text variant="small" userSelect="text" testID="chat-text">
          {text}
        </Text>
      </Card>
      {canShareText && (
        <Button variant="outline" compact icon={Copy} onPress={() => copy(text, t("share.copied"))}>
          {t("share.copyText")}
        </Button>
      )}
    </Section>
  );
}

function TextButton({ text }: { text: string }): ReactNode {
  return (
    <Button
      variant="secondary"
      compact
      flexGrow={1}
      icon={canShareText ? MessageSquare : Copy}
      onPress={() => (canShareText ? shareText(text).catch(toastError) : copy(text, t("share.copied")))}
    >
      {t(canShareText ? "share.shareText" : "share.copyText")}
    </Button>
  );
}

interface ComposerProps {
  posterOf: (withNames: boolean) => Poster;
  /** Those that the user may choose from. */
  photos: readonly Photo[];
}

/** Names and photos start off every time, since each picture may go to other people. */
export function Composer({ posterOf, photos }: ComposerProps): ReactNode {
  const [withNames, setWithNames] = useState(false);
  const [photoId, setPhotoId] = useState<string>();
  const [attempt, setAttempt] = useState(0);
  const [taken, setTaken] = useState<{ content: string; shot?: Shot }>();

  const [unnamed, named] = [posterOf(false), posterOf(true)];
  const whole = withNames ? named : unnamed;
  const poster = { ...whole, chapters: whole.chapters.map(latestLines) };
  const text = chatText(poster);
  const place = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[place];

  // Any change drops the picture at once, so one with names can never leave after they were turned off.
  const content = JSON.stringify([text, poster.outcomes, photo?.id, attempt]);
  if (taken?.content !== content) setTaken({ content });
  const shot = taken?.shot;
  const uri = shot && "uri" in shot ? shot.uri : undefined;
  const send = useSendPicture(uri, poster.fileName, "png");
  const [action] = pictureActions;

  const footer = (
    <Row gap="sm" flexWrap="wrap">
      <TextButton text={text} />
      <Button compact flexGrow={1} icon={pictureIcons[action]} disabled={!uri} onPress={() => send(action)}>
        {t(`share.picture.${action}`)}
      </Button>
    </Row>
  );
  const hasNames = chatText(named) !== chatText(unnamed);
  return (
    <Screen title={t("share.title")} onBack={() => goBack()} footer={footer}>
      <Camera
        key={content}
        poster={poster}
        photo={photo}
        onShot={(made) => setTaken({ content, shot: made })}
      />
      {(hasNames || photos.length > 0) && (
        <Column gap="xs">
          {hasNames && <SwitchRow label={t("share.names")} value={withNames} onChange={setWithNames} />}
          {photos.length > 0 && (
            <SwitchRow
              label={t("share.photos")}
              value={Boolean(photo)}
              onChange={(on) => setPhotoId(on ? photos[0]?.id : undefined)}
            />
          )}
          {photo && photos.length > 1 && (
            <Button
              variant="outline"
              compact
              icon={Images}
              onPress={() => setPhotoId(photos[(place + 1) % photos.length]?.id)}
            >
              {t("share.otherPhoto", { n: place + 1, total: photos.length })}
            </Button>
          )}
          <Text variant="note" color="muted">
            {t("share.privacy")}
          </Text>
        </Column>
      )}
      <Preview shot={shot} onRetry={() => setAttempt(attempt + 1)} />
      <ChatText text={text} />
    </Screen>
  );
}
