import { IdParams, pageOf } from "@tjd/core/contracts/common";
import {
  JobOffer,
  JobOfferPatch,
  JobOfferQuery,
  JobPosition,
  NewJobOffer,
  NewPartnerLink,
  PartnerLink,
  PartnerLinkPatch,
  PartnerLinkQuery,
} from "@tjd/core/contracts/partners";
import type { Feature } from "../http/feature";
import { route, writeRoute } from "../http/route";
import { listLinks } from "./link-queries";
import { answerLink, requestLink } from "./links";
import { findOffer, listOffers } from "./offer-queries";
import { changeOffer, offerJob } from "./offers";
import { positionOfJob } from "./position";

export const partners: Feature = {
  routes: [
    route({
      method: "GET",
      url: "/partner-links",
      summary: "The firm's links and requests, newest first; for a dispatcher, the active links",
      access: ["dispatch"],
      query: PartnerLinkQuery,
      answer: pageOf(PartnerLink),
      handle: (read, { query }) => listLinks(read, query),
    }),
    writeRoute({
      method: "POST",
      url: "/partner-links",
      summary: "Ask the organisation with this code for a link",
      access: ["administer"],
      body: NewPartnerLink,
      answer: PartnerLink,
      handle: (write, { body }) => requestLink(write, body),
    }),
    writeRoute({
      method: "PATCH",
      url: "/partner-links/:id",
      summary: "Accept or reject a request, or revoke a link, which returns its unloaded jobs",
      access: ["administer"],
      params: IdParams,
      body: PartnerLinkPatch,
      answer: PartnerLink,
      handle: (write, { params, body }) => answerLink(write, params.id, body.status),
    }),
    route({
      method: "GET",
      url: "/job-offers",
      summary: "The offers that the firm has made and received, newest first",
      access: ["watch"],
      query: JobOfferQuery,
      answer: pageOf(JobOffer),
      handle: (read, { query }) => listOffers(read, query),
    }),
    route({
      method: "GET",
      url: "/job-offers/:id",
      summary: "One offer",
      access: ["watch"],
      params: IdParams,
      answer: JobOffer,
      handle: (read, { params }) => findOffer(read, params.id),
    }),
    writeRoute({
      method: "POST",
      url: "/job-offers",
      summary: "Offer a draft job to a linked firm",
      access: ["dispatch"],
      body: NewJobOffer,
      answer: JobOffer,
      handle: (write, { body }) => offerJob(write, body),
    }),
    writeRoute({
      method: "PATCH",
      url: "/job-offers/:id",
      summary: "Accept, decline or withdraw an offer, hand its job back, or change its note",
      access: ["dispatch"],
      params: IdParams,
      body: JobOfferPatch,
      answer: JobOffer,
      handle: (write, { params, body }) => changeOffer(write, params.id, body),
    }),
    route({
      method: "GET",
      url: "/jobs/:id/position",
      summary: "Where a job's truck last was, from the pickup until the job ends",
      access: ["watch"],
      params: IdParams,
      answer: JobPosition,
      handle: (read, { params }) => positionOfJob(read, params.id),
    }),
  ],
};
