export { NewMatchScreen as default } from "@/screens/NewMatchScreen";
