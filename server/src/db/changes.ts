import {
  AndNode,
  BinaryOperationNode,
  ColumnNode,
  DeleteQueryNode,
  InsertQueryNode,
  OperatorNode,
  PrimitiveValueListNode,
  ReferenceNode,
  TableNode,
  UpdateQueryNode,
  ValueListNode,
  ValueNode,
  ValuesNode,
  type KyselyPlugin,
  type OperationNode,
  type QueryId,
  type UnknownRow,
} from "kysely";
import type { Db } from "./schema";

interface Statement {
  node: InsertQueryNode | UpdateQueryNode | DeleteQueryNode;
  /** Gives the argument that a value in the node stands for. */
  bound: (value: unknown) => unknown;
}

/** One insert, update or delete that has run, with any rows that it returned. */
export interface Change extends Statement {
  rows: UnknownRow[];
}

const writes = new WeakMap<QueryId, Statement>();

/** A result names only its query's id, so each run of a query that was compiled once is made known here. */
export function rememberWrite(
  queryId: QueryId,
  node: OperationNode,
  bound: Statement["bound"],
): void {
  if (InsertQueryNode.is(node) || UpdateQueryNode.is(node) || DeleteQueryNode.is(node))
    writes.set(queryId, { node, bound });
}

/** The same connection, which adds each write that it runs to `changes`. Raw SQL is not seen. */
export function recordingInto(changes: Change[], db: Db): Db {
  const recorder: KyselyPlugin = {
    transformQuery({ queryId, node }) {
      rememberWrite(queryId, node, (value) => value);
      return node;
    },
    async transformResult({ queryId, result }) {
      const statement = writes.get(queryId);
      if (statement) changes.push({ ...statement, rows: result.rows });
      return result;
    },
  };
  return db.withPlugin(recorder);
}

export function tableOf({ node }: Change): string | undefined {
  const target = InsertQueryNode.is(node)
    ? node.into
    : UpdateQueryNode.is(node)
      ? node.table
      : node.from.froms[0];
  return target && TableNode.is(target) ? target.table.identifier.name : undefined;
}

function columnName(node: OperationNode): string | undefined {
  if (ReferenceNode.is(node)) return columnName(node.column);
  return ColumnNode.is(node) ? node.column.name : undefined;
}

/** An insert or a delete touches every column. */
export function touches({ node }: Change, columns: readonly unknown[]): boolean {
  if (!UpdateQueryNode.is(node)) return true;
  return node.updates!.some(({ column }) => columns.includes(columnName(column)));
}

function valuesIn(node: OperationNode): readonly unknown[] {
  if (PrimitiveValueListNode.is(node)) return node.values;
  if (ValueListNode.is(node)) return node.values.map((each) => valuesIn(each)[0]);
  return [ValueNode.is(node) ? node.value : undefined];
}

function idsMatchedBy(test: OperationNode): readonly unknown[] | undefined {
  if (AndNode.is(test)) return idsMatchedBy(test.left) ?? idsMatchedBy(test.right);
  if (!BinaryOperationNode.is(test) || columnName(test.leftOperand) !== "id") return undefined;
  const isExact = OperatorNode.is(test.operator) && ["=", "in"].includes(test.operator.operator);
  return isExact ? valuesIn(test.rightOperand) : undefined;
}

function namedIds({ node, rows }: Change): readonly unknown[] | undefined {
  if (node.returning) return rows.map((row) => row.id);
  if (!InsertQueryNode.is(node)) return node.where && idsMatchedBy(node.where.where);
  if (!node.values || !ValuesNode.is(node.values)) return undefined;
  const place = node.columns!.findIndex((column) => columnName(column) === "id");
  return node.values.values.map((row) => valuesIn(row)[place]);
}

/** The rows that it wrote. */
export function idsOf(change: Change): string[] {
  const ids = namedIds(change)?.map(change.bound);
  if (ids?.every((id) => typeof id === "string")) return ids;
  throw new Error(`A write to ${tableOf(change)} must name its rows by id, or return their ids`);
}
