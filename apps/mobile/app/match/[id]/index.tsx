export { MatchDetailScreen as default } from "@/screens/MatchDetailScreen";
