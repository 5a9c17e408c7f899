// Version 7 ids sort in the order made, which keeps indexes compact and breaks ties in time.
export { v7 as newId } from "uuid";
