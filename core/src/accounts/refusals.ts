import type { RefusalEntries } from "../refusal-entry";

export const accountRefusals = {
  wrong_password: { status: 401, reason: "Wrong email or password" },
  wrong_current_password: { status: 400, reason: "That is not your current password" },
  sign_in_paused: {
    status: 429,
    reason: (minutes: number) => `Too many wrong passwords. Try again in ${minutes} min`,
  },
  account_deactivated: { status: 403, reason: "This account is deactivated. Ask your admin" },
  password_needed: { status: 401, reason: "Enter your password to continue" },
  setup_code_needed: {
    status: 403,
    reason: "Use the code in the address that the server printed when it started",
  },
  sign_up_closed: { status: 403, reason: "Signing up needs a link from an admin on this server" },
  invite_invalid: {
    status: 400,
    reason: "This code is wrong, used or out of date. Ask your admin for a new one",
  },
  email_taken: { status: 409, reason: "Someone already uses this email" },
  last_admin: { status: 409, reason: "An organisation needs at least one admin who can sign in" },
} satisfies RefusalEntries;
