export type ShiftsParams = {
  Home: undefined;
  ShiftChecklist: undefined;
  Shifts: undefined;
  OfficeShift: { shiftId: string };
  Defects: undefined;
};
