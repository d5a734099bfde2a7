import { useQuery } from "@tanstack/react-query";
import { ApiError, fetchHistory, useAccount, useTable, useTeam } from "@ysr/client";
import { groupBy, type HistoryEntry, isKind, type Match } from "@ysr/rules";
import { Button, Card, ErrorCard, Heading, Loading, Text } from "@ysr/ui";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { formatInstant } from "../common/dates";
import { errorMessage } from "../common/errors";
import { memberName } from "../record-status/members";
import { Change } from "./Change";
import { type PutBack, usePutBack } from "./usePutBack";

const pageSize = 40;

interface PageProps {
  match: Match;
  putBack: PutBack;
  /** The revision that the page starts below. Left out for the newest page. */
  before?: number;
  /** Changes whenever the device hears of a change, which makes the newest page load again. */
  version?: string;
}

/** The changes of one save. */
function Save({
  entries,
  ...shared
}: Pick<PageProps, "match" | "putBack"> & { entries: HistoryEntry[] }): ReactNode {
  const team = useTeam();
  const [first] = entries;
  if (!first) return null;
  return (
    <Card gap="md">
      <Heading variant="note" color="muted">
        {`${memberName(team, first.changedBy)} · ${formatInstant(first.changedAt, team.timeZone)}`}
      </Heading>
      {[...entries].reverse().map((entry) => (
        <Change key={entry.revision} entry={entry} {...shared} />
      ))}
    </Card>
  );
}

function Page({ before, version, ...shared }: PageProps): ReactNode {
  const { api } = useAccount();
  const { id, teamId } = shared.match;
  const [showsEarlier, setShowsEarlier] = useState(false);
  const { data, error, refetch } = useQuery({
    queryKey: ["history", teamId, id, before, version],
    // One more than is shown tells whether there is another page.
    queryFn: () => fetchHistory(api, id, { before, limit: pageSize + 1 }),
    placeholderData: (previous) => previous,
    gcTime: 0,
  });
  if (error) {
    const isOffline = error instanceof ApiError && error.code === "offline";
    return <ErrorCard message={isOffline ? t("history.offline") : errorMessage(error)} onRetry={refetch} />;
  }
  if (!data) return <Loading />;

  const page = data.slice(0, pageSize);
  const oldest = page.at(-1);
  const known = page.filter(({ kind }) => isKind(kind));
  const saves = groupBy(known, ({ changedBy, changedAt }) => `${changedBy} ${changedAt}`);

  function end(): ReactNode {
    if (data && data.length > pageSize) {
      if (showsEarlier) return <Page {...shared} before={oldest?.revision} />;
      return (
        <Button variant="secondary" onPress={() => setShowsEarlier(true)}>
          {t("history.showEarlier")}
        </Button>
      );
    }
    if (oldest?.recordId === id && oldest.action === "create") return null;
    return (
      <Text variant="small" color="muted" textAlign="center">
        {t("history.noEarlier")}
      </Text>
    );
  }

  return (
    <>
      {Array.from(saves, ([key, entries]) => (
        <Save key={key} entries={entries} {...shared} />
      ))}
      {end()}
    </>
  );
}

export function MatchHistory({ match }: { match: Match }): ReactNode {
  const putBack = usePutBack(match);
  const under = [useTable("stat"), useTable("video"), useTable("photo")].flatMap((table) =>
    table.under(match.id).map(({ updatedAt }) => updatedAt),
  );
  return <Page match={match} putBack={putBack} version={[match.updatedAt, ...under].join()} />;
}
