export { MatchDetailScreen as default } from "@/features/matches/MatchDetailScreen";
