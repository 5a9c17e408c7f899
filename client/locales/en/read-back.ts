import { defineText } from "@/locales/i18n";

export const { useText, t } = defineText("readBack", {
  sheet: {
    title: "Read-back code",
    read: "Phone or radio the office. Give your name and this request number.",
    readFailures: "Tell them what failed, too.",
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
    purpose: {
      load: "This request is for a load check with no failed item.",
      load_with_failures:
        "This load check has a failed item. Ask what failed before you issue a code.",
      shift: "This request is to open a blocked shift. Ask what failed before you issue a code.",
    },
  },
});
