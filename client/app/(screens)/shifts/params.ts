export type ShiftsParams = {
  Home: undefined;
  ShiftChecklist: undefined;
  TrailerSwap: undefined;
  ReportDefect: undefined;
  Shifts: undefined;
  OfficeShift: { shiftId: string };
  Defects: undefined;
};
