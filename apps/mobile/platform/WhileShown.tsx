/** A phone keeps a covered screen laid out, and shows it during a swipe back. */
export { Fragment as WhileShown } from "react";
