// `crypto.randomUUID` is missing on a plain-http address, such as a server on the home network.
export { v4 as newId } from "uuid";
