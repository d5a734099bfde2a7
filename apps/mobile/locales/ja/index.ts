import { account } from "./account";
import { auth } from "./auth";
import { bin } from "./bin";
import { calendar } from "./calendar";
import { common } from "./common";
import { lineUp } from "./line-up";
import { live } from "./live";
import { invitations } from "./invitations";
import { matchDay } from "./matchDay";
import { history } from "./history";
import { matches } from "./matches";
import { photos } from "./photos";
import { plan } from "./plan";
import { players } from "./players";
import { problems } from "./problems";
import { profile } from "./profile";
import { records } from "./records";
import { share } from "./share";
import { stats } from "./stats";
import { sync } from "./sync";
import { team } from "./team";
import { teams } from "./teams";
import { timeline } from "./timeline";
import { venues } from "./venues";
import { videos } from "./videos";

export const ja = {
  account,
  auth,
  bin,
  calendar,
  common,
  lineUp,
  live,
  invitations,
  matchDay,
  history,
  matches,
  photos,
  plan,
  players,
  problems,
  profile,
  records,
  share,
  stats,
  sync,
  team,
  teams,
  timeline,
  venues,
  videos,
};
