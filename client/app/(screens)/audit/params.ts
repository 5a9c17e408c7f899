export type AuditParams = {
  AuditLog: undefined;
  RefusedList: undefined;
};
