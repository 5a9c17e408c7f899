import { defineText } from "@/locales/i18n";

export const { useText, t } = defineText("sync", {
  error: {
    refused: "The server refused this",
    unreachable: "Can't reach server",
    unanswered:
      "Can't reach server, so this may or may not be saved. Try again: it will not be saved twice",
    alreadySaved:
      "Your earlier try was saved, without the changes that you made since. Check it before you send these",
    slow: "Still waiting for the server",
    signedOut: "Sign in to continue",
    fault: "The server had a problem. Try again",
    serverBehind:
      "The server is older than this app and cannot store this yet. Ask your admin to upgrade it",
    proxy413: "Too large for the server to take",
    proxy415: "The server does not take this type of file",
    notSaved:
      "Not saved: this device's storage is full or not working. Free some space and try again",
  },
  file: {
    gone: "The file is no longer on this device",
    notKept: "The file could not be saved on this device. Free some space and try again",
    empty: "The file is empty",
    tooLarge: "Over 10 MB: photograph the pages instead",
  },
  banner: {
    offline: "Offline",
    offlineSince: "Offline, last updated {{ago}}",
    full: "Storage is full: free some space to work offline",
    pending: "{{count}} pending",
    serverBehind: "server needs an upgrade",
    failed: "{{count}} failed, tap to retry",
    attention_one: "{{count}} needs attention",
    attention_other: "{{count}} need attention",
    view: "View",
    retry: "Retry",
  },
  clock: {
    wrong: "This device's clock is {{by}}. The app uses the right time",
    changed: "This device's clock was changed. Times are unconfirmed until there is signal",
  },
  gate: {
    firstTime: "This device needs a connection the first time that you sign in on it.",
    retry: "Try again",
    deactivated: "This account is deactivated",
    stillSending_one: "{{count}} item is still being sent. Keep the app open.",
    stillSending_other: "{{count}} items are still being sent. Keep the app open.",
    notTaken_one: "{{count}} item was not taken, and stays on this device. Tell your office.",
    notTaken_other: "{{count}} items were not taken, and stay on this device. Tell your office.",
    allSent: "Nothing of yours is waiting on this device. Ask your admin if you need access.",
  },
  signOut: {
    title: "Sign out",
    confirm: "Sign out",
    cancel: "Stay signed in",
    plain: "You will need a connection to sign in again.",
    unsent_one: "{{count}} item has not been sent",
    unsent_other: "{{count}} items have not been sent",
    unsentKept: "Your work stays on this device, and is sent when you next sign in here.",
    onShift: "Your shift is still open",
    onShiftEffect:
      "Signing out stops location logging and break warnings, and the shift is flagged “no GPS”.",
    endShift: "End shift",
  },
  someoneWaiting: "Items are waiting on this device. They are sent when their owner signs in here.",
  othersWaiting:
    "Another user has items waiting on this device. They are sent when that person signs in here.",
  storage: {
    lowTitle: "This device is nearly full",
    low: "About {{megabytes}} MB is left, so new photos may not save. Free some space first.",
  },
});
