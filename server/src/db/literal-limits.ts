import { ValueNode, type DefaultQueryCompiler, type LimitNode, type QueryCompiler } from "kysely";

/** A compiler that writes limits into the SQL, as neither database reuses a plan for a bound one. */
export function withLiteralLimits(Compiler: typeof DefaultQueryCompiler): () => QueryCompiler {
  class LiteralLimits extends Compiler {
    protected override visitLimit(node: LimitNode): void {
      const { limit } = node;
      const isNumber = ValueNode.is(limit) && typeof limit.value === "number";
      super.visitLimit(
        isNumber ? { ...node, limit: ValueNode.createImmediate(limit.value) } : node,
      );
    }
  }
  return () => new LiteralLimits();
}
