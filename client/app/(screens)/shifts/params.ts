export type ShiftsParams = {
  ShiftChecklist: undefined;
  TrailerSwap: undefined;
  ReportDefect: undefined;
  Shifts: undefined;
  OfficeShift: { shiftId: string };
  Defects: undefined;
};
