import { randomUUID } from "node:crypto";
import pg from "pg";

interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** A new, empty database in the PostgreSQL cluster at `clusterUrl`. */
export async function scratchDatabase(clusterUrl: string): Promise<ScratchDatabase> {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  const run = async (statement: string): Promise<void> => {
    const client = new pg.Client(clusterUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  };
  await run(`create database ${name}`);
  return {
    url: new URL(`/${name}`, clusterUrl).href,
    drop: () => run(`drop database ${name} with (force)`),
  };
}
