import { defineText } from "@/locales/i18n";

export const { useText, t } = defineText("location", {
  title: "Location",
  welcome: "Welcome",
  heading: "Location during your shift",
  why: "Your office uses it to see where the truck is and to show when you arrived and delivered. Nothing is logged between shifts.",
  level: {
    always: "always",
    while_using: "while using",
    denied: "denied",
    not_asked: "not asked yet",
  },
  levelLine: "Location permission: {{level}}",
  allow: "Allow location",
  allowAlways: "Allow all the time",
  openSettings: "Open location settings",
  settings: "Location settings",
  continue: "Continue",
  footnote: "You can work without it. Your shifts are then flagged “No GPS”.",
  advice: {
    denied: "No position can be logged. Allow location for this app in the settings.",
    servicesOff: "Location is switched off for this whole device. Switch it on in the settings.",
    whileUsing:
      "Logging may be incomplete while the app is off screen. Choose “Allow all the time” or “Always” in the settings.",
    approximate:
      "Logging may be incomplete, as approximate positions are too rough for a trail. Turn on precise location in the settings.",
    browser:
      "Logging may be incomplete in a browser. Keep this page open with the screen on, or use the phone app.",
  },
  steps: {
    title: "Change it in your browser",
    intro: "A browser cannot open the device’s settings for you.",
    site: "Press the icon to the left of this page’s address, and open its permissions or website settings.",
    allow: "Set Location to Allow.",
    device:
      "In the device’s own settings, check that location is on and that the browser may use it.",
    secure: "Come back to this page. Location works only at an address that starts with https.",
  },
  status: {
    off: "Location is not being logged",
    searching: "Waiting for a GPS position",
    noGps: "No GPS",
    gpsOn: "GPS logging on",
    gpsElsewhere: "GPS on another device",
    permissionOff: "This shift is flagged “No GPS” until you allow location.",
    noticeNotAccepted: "This shift is flagged “No GPS” until you accept the tracking notice.",
    noticeDue: "Tracking notice",
    noticeDueBody: "Read how your location is used. Nothing is logged until you accept.",
    readNotice: "Read the notice",
    elsewhere: "Another device is logging this shift",
    elsewhereBody: "Only one of your devices logs at a time.",
    takeOver: "Log on this device",
    faulty: "Location could not be logged",
    faultyBody:
      "The device failed to start its GPS or to save a point. Free some storage and reopen the app.",
  },
  notice: {
    title: "Location tracking notice",
    from: "From {{firm}} to {{name}}. Version {{version}}.",
    what: {
      title: "What is tracked",
      body: "This device’s position, speed and accuracy, every 60 seconds or 200 metres, and where you record each job step.",
    },
    how: {
      title: "How",
      body: "By the GPS and other location services of the phone or browser on which you use this app.",
    },
    when: {
      title: "From when, and for how long",
      body: "From when you accept, whenever you are on a shift. Tracking is continuous during every shift, breaks included, and is ongoing, with no end date. It stops when you end the shift.",
    },
    who: {
      title: "Who sees it",
      body: "You, and your firm’s dispatchers, compliance managers and admins. A partner firm that gave out a job sees where its steps were recorded and, from pickup until the job ends, your latest position, but never your trail. Records are kept for at least 3 years.",
    },
    choice: {
      title: "Your choice",
      body: "By accepting you agree to tracking starting at once, without a waiting period. If you decline or withdraw, you can still work, and your shifts are flagged “No GPS”.",
    },
    accept: "Accept",
    decline: "Decline",
    withdraw: "Withdraw acceptance",
    withdrawTitle: "Stop location logging?",
    withdrawBody: "Your shifts will be flagged “No GPS” until you accept the notice again.",
    save: "Save a copy to print",
    accepted: "Accepted {{when}}",
    declined: "Declined {{when}}",
    unanswered: "Not answered yet",
    acceptedLabel: "Tracking notice accepted",
    declinedLabel: "Tracking notice declined",
  },
  trails: {
    title: "Your trails",
    hint: "Where each recent shift went, as the office sees it.",
    empty: "A trail appears here once you start a shift.",
    open: "On shift now",
    until: "Until {{time}}",
  },
});
