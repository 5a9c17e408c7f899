export type SyncParams = {
  Outbox: undefined;
};
