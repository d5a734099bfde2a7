export { PaywallScreen as default } from "@/features/plan/PaywallScreen";
