export { LiveScreen as default } from "@/screens/LiveScreen";
