export function isPrimaryKeyClash(error: unknown): boolean {
  const { code, constraint } = error as { code?: string; constraint?: string };
  return (
    code === "SQLITE_CONSTRAINT_PRIMARYKEY" || (code === "23505" && !!constraint?.endsWith("_pkey"))
  );
}
