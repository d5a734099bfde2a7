export { DayScreen as default } from "@/screens/DayScreen";
