import { defineText } from "@/locales/i18n";

export const { useText, t } = defineText("readBack", {
  sheet: {
    title: "Read-back code",
    read: "Phone or radio the office. Give your name and this request number.",
    readFailures: "Tell them your regos and what failed, too.",
    request: "Request number",
    call: "Call {{phone}}",
    code: "Code from the office",
    check: "Check code",
    wrong_one: "Wrong code. {{count}} try left.",
    wrong_other: "Wrong code. {{count}} tries left.",
    newRequest: "Too many wrong codes. Read the office the new request number.",
  },
  issue: {
    title: "Issue a code",
    intro:
      "A driver with no data signal reads you a request number. Your code approves that one load check, or opens that one shift, in your name.",
    driver: "Driver",
    request: "Request number",
    note: "What the driver told you",
    noteHint: "This goes on the record as your reason.",
    submit: "Issue code",
    readBack: "Read this code to {{name}}",
    issued: "Issued by {{name}}, {{time}}. It works once.",
    another: "Issue another",
    noDrivers: "No drivers yet",
    noDriversHint: "An admin adds drivers under People.",
    retry: "Try again",
    vehicle: "Vehicle",
    vehicleHint: "This check has not arrived. Ask which vehicle and trailers it is for.",
    lifts: "Your code lets them drive despite:",
    alsoLifts: "Besides what the driver found, your code lets them drive despite:",
    defects: "Open defects",
    noDefects: "The office knows of no open defect.",
    critical: "Critical",
    settled: {
      approved: "This has already been approved",
      rejected: "This load check was rejected",
      replaced: "The driver has sent a newer load check",
      voided: "This load check was voided by a change",
      ended: "This shift has been ended",
    },
    codeMeans: {
      approved: "A code tells the driver's phone so.",
      voided:
        "Tell the driver what changed. A code approves the load as they checked it, and sends it for review.",
    },
    noCode: "No code can be issued. Tell the driver, who must do a new check.",
    missesFailure:
      "This load check has a failure that the driver's phone does not show. Decide it under Loads first. If you approve it there, a code will tell their phone.",
    purpose: {
      load: "This request is for a load check with no failed item.",
      load_with_failures:
        "This load check has a failed item. Ask what failed before you issue a code.",
      shift: "This request is to open a blocked shift. Ask what failed before you issue a code.",
    },
  },
});
