import { partnersApi } from "@tjd/core/contracts/partners";
import type { Feature } from "../http/feature";
import { route, writeRoute } from "../http/route";
import { offerAfterMove } from "../jobs/after-move";
import { loadLapsed } from "../loads/voiding";
import { returnIfUnlinked, withdrawOfferOfFinished } from "./endings";
import { listLinks } from "./link-queries";
import { answerLink, requestLink } from "./links";
import { findOffer, listOffers } from "./offer-queries";
import { changeOffer, offerJob } from "./offers";
import { positionOfJob } from "./position";

export const partners: Feature = {
  routes: [
    route(partnersApi.listLinks, {
      access: ["dispatch"],
      handle: (read, { query }) => listLinks(read, query),
    }),
    writeRoute(partnersApi.requestLink, {
      access: ["administer"],
      handle: (write, { body }) => requestLink(write, body),
    }),
    writeRoute(partnersApi.editLink, {
      access: ["administer"],
      handle: (write, { params, body }) => answerLink(write, params.id, body.status),
    }),
    route(partnersApi.listOffers, {
      access: ["watch"],
      handle: (read, { query }) => listOffers(read, query),
    }),
    route(partnersApi.getOffer, {
      access: ["watch"],
      handle: (read, { params }) => findOffer(read, params.id),
    }),
    writeRoute(partnersApi.offer, {
      access: ["dispatch"],
      handle: (write, { body }) => offerJob(write, body),
    }),
    writeRoute(partnersApi.editOffer, {
      access: ["dispatch"],
      handle: (write, { params, body }) => changeOffer(write, params.id, body),
    }),
    route(partnersApi.jobPosition, {
      access: ["watch"],
      handle: (read, { params }) => positionOfJob(read, params.id),
    }),
  ],
  hooks: [offerAfterMove.register(withdrawOfferOfFinished), loadLapsed.register(returnIfUnlinked)],
};
